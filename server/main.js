// The production entry: the server with its real providers handed in.
import {once} from 'node:events';
import closeWithGrace from 'close-with-grace';
import {composeServer} from './compose.js';
import {createHttpServer} from './http/server.js';
import {createImageEditPreview} from './providers/image-edit-preview.js';
import {createOidcIdentity} from './providers/oidc-identity.js';
import {createSmtpMailer} from './providers/smtp-mailer.js';
import {createSocketPush} from './providers/socket-push.js';
import {checkReadiness} from './readiness.js';
import {runEntry} from './run-entry.js';
import {SetupError} from './settings.js';

const TIME_TO_STOP = 25_000;
// Longer than a proxy's usual minute, so it never reuses a connection as we close it.
const KEEP_ALIVE = 65_000;

function stopAccepting(http) {
  http.close();
  // A kept-alive connection would hold a closing server open.
  http.prependListener('request', (req, res) =>
    res.setHeader('Connection', 'close'),
  );
  setInterval(() => http.closeIdleConnections(), 250).unref();
}

await runEntry(async resources => {
  const {settings, log} = resources;
  await checkReadiness(resources);
  const server = composeServer({
    ...resources,
    mailer: createSmtpMailer(settings.mail),
    identity: createOidcIdentity(settings.identity),
    preview: settings.preview && createImageEditPreview(settings.preview),
    createPush: createSocketPush,
  });

  const http = createHttpServer(server.app, {keepAliveTimeout: KEEP_ALIVE});
  server.ctx.io.attach(http);
  await once(http.listen(settings.port, settings.host), 'listening').catch(
    error => {
      throw new SetupError(`HOST and PORT can’t be used: ${error.message}`);
    },
  );
  await server.jobs.start();

  closeWithGrace({delay: TIME_TO_STOP, logger: log}, async ({err, signal}) => {
    if (err) {
      log.fatal({err}, 'stopping after an error');
    } else {
      log.info({signal}, 'stopping');
    }
    stopAccepting(http);
    await server.close();
  });
  log.info({host: settings.host, port: http.address().port}, 'listening');
});
