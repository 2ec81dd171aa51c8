import {sql} from 'drizzle-orm';
import express from 'express';
import helmet from 'helmet';
import {describeApi} from './http/openapi.js';
import {Problem, answerWithProblem, notFound} from './http/problems.js';
import {logRequests} from './http/request-log.js';
import {route, serveRoute} from './http/route.js';

async function checkHealth({db}) {
  await db.execute(sql`select 1`).catch(() => {
    throw new Problem(503, 'database_unreachable');
  });
  return {status: 'ok'};
}

export function createApp(ctx, featureRoutes) {
  let apiDocument;
  const routes = [
    ...featureRoutes,
    route('GET /health', {
      summary: 'Whether this process can reach its database',
      access: 'anyone',
      handle: checkHealth,
    }),
    route('GET /openapi.json', {
      summary: 'This document',
      access: 'anyone',
      handle: () => (apiDocument ??= describeApi(routes)),
    }),
  ];

  const app = express();
  app.set('trust proxy', ctx.settings.proxyHops);
  app.set('etag', false);
  app.use(logRequests(ctx.log));
  // Sign-in is by bearer token, so another site's page can embed only what is public.
  app.use(helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}));
  app.use(express.json({limit: '64kb'}));
  for (const definition of routes) {
    app[definition.method](definition.path, serveRoute(ctx, definition));
  }
  app.use((req, res, next) => next(notFound()));
  app.use(answerWithProblem(ctx.log));
  return app;
}
