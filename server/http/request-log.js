import {randomUUID} from 'node:crypto';

// Logs the route's pattern and never the address: a query string may hold a
// position, a search or a link's signature, and a path may hold a person's id.
export const logRequests = log => (req, res, next) => {
  const startedAt = performance.now();
  req.id = randomUUID();
  res.setHeader('X-Request-Id', req.id);
  res.on('finish', () =>
    log.info(
      {
        requestId: req.id,
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        ms: Math.round(performance.now() - startedAt),
      },
      'request',
    ),
  );
  next();
};
