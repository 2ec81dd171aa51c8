// Puts the server together from what an entry point hands in.
import {createApp} from './app.js';
import {findSessionUser} from './features/accounts/sessions.js';
import {FEATURES} from './features.js';
import {createRateLimits} from './http/rate-limits.js';
import {createJobs} from './jobs/runner.js';
import {createSockets} from './sockets.js';

const listed = part => FEATURES.flatMap(feature => feature[part] ?? []);
const merged = part =>
  Object.assign({}, ...FEATURES.map(feature => feature[part]));

// `handed` holds db, clock, log, settings, mailer, identity, preview and files.
export function composeServer({createPush, ...handed}) {
  const ctx = {
    ...handed,
    photoRules: merged('photoRules'),
    noticeMail: merged('noticeMail'),
    spend: createRateLimits(handed),
    authenticate: token => findSessionUser(handed, token),
  };
  const sockets = createSockets(ctx, merged('rooms'));
  ctx.io = sockets.io;
  ctx.push = createPush(ctx);

  const jobs = createJobs(ctx, {
    tasks: merged('tasks'),
    slowTasks: merged('slowTasks'),
    longTasks: merged('longTasks'),
    sweeps: listed('sweeps'),
  });

  return {
    ctx,
    jobs,
    app: createApp(ctx, listed('routes')),

    // Closing Socket.IO also closes the HTTP server that it was attached to.
    async close() {
      await jobs.stop();
      await sockets.close();
      await ctx.db.$client.end();
    },
  };
}
