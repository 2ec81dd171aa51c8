// The real server with stand-ins handed in, for npm run dev and for the tests.
import {once} from 'node:events';
import {createServer} from 'node:http';
import cors from 'cors';
import express from 'express';
import {composeServer} from '../../server/compose.js';
import {connectDatabase} from '../../server/db/connect.js';
import {migrateDatabase} from '../../server/db/migrate.js';
import {createDiskFiles} from '../../server/providers/disk-files.js';
import {createSmtpMailer} from '../../server/providers/smtp-mailer.js';
import {createSocketPush} from '../../server/providers/socket-push.js';
import {SERVER_SETTINGS, mediaFolderOf} from '../settings.js';
import {devRoutes} from './dev-routes.js';
import {createFakeIdentity} from './fake-identity.js';
import {createFakePreview} from './fake-preview.js';
import {startMailbox} from './mailbox.js';

const LOOPBACK_PAGE = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export async function startApi({
  databaseUrl,
  port = 0,
  log,
  onMail,
  ...handed
}) {
  const outer = express();
  const http = createServer(outer).listen(port, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;

  // Requests wait until open() says that the data is ready.
  let open;
  const opened = new Promise(resolve => (open = resolve));
  outer.use((req, res, next) => opened.then(next));

  const db = connectDatabase(databaseUrl, log);
  await migrateDatabase({db, log});
  const mailbox = await startMailbox({onMail});
  const server = composeServer({
    db,
    log,
    settings: SERVER_SETTINGS,
    mailer: createSmtpMailer({
      url: mailbox.url,
      from: 'Gyeol <hello@gyeol.example>',
    }),
    files: createDiskFiles(mediaFolderOf(databaseUrl)),
    identity: createFakeIdentity(`${url}/dev/identity`),
    preview: createFakePreview(),
    createPush: createSocketPush,
    ...handed,
  });

  outer.disable('x-powered-by');
  outer.use(
    cors({
      origin: LOOPBACK_PAGE,
      exposedHeaders: ['X-Server-Time'],
      maxAge: 3600,
    }),
  );
  outer.use('/dev', devRoutes(server, mailbox));
  outer.use(server.app);
  server.ctx.io.attach(http);

  return {
    ...server,
    url,
    mailbox,
    open: () => open(),
    async close() {
      http.close();
      http.closeAllConnections();
      await server.close();
      await mailbox.close();
    },
  };
}
