import {DrizzleQueryError} from 'drizzle-orm';
import pino from 'pino';

const EMAIL_ADDRESS = /[^\s<>"']+@[^\s<>"']+/g;

// Drizzle's own message holds the query's values, and a mail server's reply
// may hold the recipient: neither belongs in a log.
export function describeError(error) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const frames = error.stack?.slice(
    error.stack.indexOf(error.message) + error.message.length,
  );
  return {
    type: cause.name,
    code: cause.code,
    message: cause.message.replace(EMAIL_ADDRESS, '[address]'),
    stack: frames,
  };
}

export const createLog = (level, destination) =>
  pino({level, serializers: {err: describeError}}, destination);
