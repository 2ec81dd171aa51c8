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

const firstWordOf = path => path.split('/', 2)[1];

// Express tries routes one by one, so each first word of a path has its own router.
function routeByFirstWord(ctx, routes) {
  const routers = new Map(
    routes.map(({path}) => [firstWordOf(path), express.Router()]),
  );
  for (const definition of routes) {
    const {method, path} = definition;
    routers.get(firstWordOf(path))[method](path, serveRoute(ctx, definition));
  }
  return (req, res, next) => {
    const router = routers.get(firstWordOf(req.path));
    return router ? router(req, res, next) : next();
  };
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
  app.use(routeByFirstWord(ctx, routes));
  app.use((req, res, next) => next(notFound()));
  app.use(answerWithProblem(ctx.log));
  return app;
}
