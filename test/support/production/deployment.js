// The production entry points as child processes, on a throwaway database.
import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdir} from 'node:fs/promises';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {io} from 'socket.io-client';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../../dev/server/databases.js';
import {startMailbox} from '../../../dev/server/mailbox.js';
import {mediaFolderOf} from '../../../dev/settings.js';
import {connectDatabase} from '../../../server/db/connect.js';
import {migrateDatabase} from '../../../server/db/migrate.js';
import {createLog} from '../../../server/log.js';
import {createSocketPush} from '../../../server/providers/socket-push.js';
import {createClient} from '../client.js';
import {createFactories} from '../factories.js';
import {throwawayDatabaseUrl} from '../world.js';
import {PUBLIC_URL, startIdentityAgency} from './identity-agency.js';

export const newKey = () => randomBytes(32).toString('base64');

const entryPath = name =>
  fileURLToPath(new URL(`../../../server/${name}`, import.meta.url));

// For what another process does in its own time. Gives the first truthy answer.
export async function eventually(what, ask) {
  const deadline = Date.now() + 90_000;
  while (Date.now() < deadline) {
    const answer = await ask();
    if (answer) {
      return answer;
    }
    await sleep(50);
  }
  throw new Error(`Gave up waiting until ${what}`);
}

async function watchServer(child) {
  const lines = [];
  const ended = once(child, 'close');
  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        lines.push(line);
        if (line.includes('"msg":"listening"')) {
          resolve(JSON.parse(line).port);
        } else if (line.startsWith('{"level":60')) {
          console.error(line);
        }
      });
    }
    ended.then(() => reject(new Error(lines.join('\n'))));
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    lines,
    as: person => createClient(url, person?.token),
    async connect({token}) {
      const socket = io(url, {
        auth: {token},
        transports: ['websocket'],
        reconnection: false,
      });
      await once(socket, 'connect');
      return socket;
    },
    // Gives the exit code.
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}

export async function startDeployment({isMigrated = true} = {}) {
  const databaseUrl = throwawayDatabaseUrl();
  const folder = mediaFolderOf(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(folder, {recursive: true});
  const log = createLog('silent');
  const db = connectDatabase(databaseUrl, log, {poolSize: 4});
  const ctx = {db, log, clock: {now: () => new Date()}};
  ctx.push = createSocketPush(ctx);
  if (isMigrated) {
    await migrateDatabase(ctx);
  }
  const mailbox = await startMailbox();
  const agency = await startIdentityAgency();
  const env = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '8',
    PUBLIC_URL,
    PORT: '0',
    PROXY_HOPS: '1',
    SECRET: newKey(),
    ALLERGY_KEYS: `first:${newKey()}`,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Gyeol <hello@gyeol.example>',
    OIDC_ISSUER: agency.client.issuer,
    OIDC_CLIENT_ID: agency.client.clientId,
    OIDC_CLIENT_SECRET: agency.client.clientSecret,
    MEDIA_FOLDER: folder,
  };
  // In a folder of its own, a child finds no developer's .env.
  const optionsWith = changes => ({cwd: folder, env: {...env, ...changes}});
  const children = [];

  return {
    env,
    db,
    mailbox,
    agency,
    rows: async (...query) => (await db.$client.query(...query)).rows,
    factoriesOn: ({url}) => createFactories({ctx, url}),

    operate: (words, changes) =>
      new Promise(resolve =>
        execFile(
          process.execPath,
          [entryPath('operate.js'), ...words],
          optionsWith(changes),
          (error, stdout, stderr) =>
            resolve({code: error?.code ?? 0, said: (stdout + stderr).trim()}),
        ),
      ),

    startServer(changes) {
      children.push(
        spawn(process.execPath, [entryPath('main.js')], optionsWith(changes)),
      );
      return watchServer(children.at(-1));
    },

    async destroy() {
      children.forEach(child => child.kill('SIGKILL'));
      agency.close();
      await mailbox.close();
      await db.$client.end();
      await dropDatabase(databaseUrl);
    },
  };
}
