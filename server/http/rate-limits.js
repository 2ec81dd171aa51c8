import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {keyedHash} from '../secrets.js';
import {Problem} from './problems.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

// Mobile carriers put many people behind one address, so those limits are wide.
const LIMITS = {
  codesByEmail: {points: 10, duration: HOUR},
  codesByAddress: {points: 200, duration: HOUR},
  writesByAddress: {points: 600, duration: MINUTE},
  writes: {points: 300, duration: MINUTE},
  uploads: {points: 200, duration: HOUR},
  posts: {points: 30, duration: HOUR},
};

export function createRateLimits(ctx) {
  const limiters = Object.fromEntries(
    Object.entries(LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: ctx.db.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  );

  return async function spend(name, who) {
    try {
      await limiters[name].consume(keyedHash(ctx, 'limit', who));
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes
        ? new Problem(429, 'too_many_requests', {
            retryAfter: Math.ceil(refusal.msBeforeNext / 1000),
          })
        : refusal;
    }
  };
}
