import {DrizzleQueryError} from 'drizzle-orm';
import pino from 'pino';

const EMAIL_ADDRESS = /[^\s<>"']+@[^\s<>"']+/g;
const LONGEST_MESSAGE = 500;

// PostgreSQL's data exceptions (class 22) and JSON.parse quote what they were given.
const quotesItsInput = ({name, code}) =>
  name === 'SyntaxError' || /^22\w{3}$/.test(code);

// Drizzle's own message holds the query's values, and a mail server's reply
// may hold the recipient: neither belongs in a log.
export function describeError(error) {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const frames = error.stack?.slice(
    error.stack.indexOf(error.message) + error.message.length,
  );
  const message = quotesItsInput(cause)
    ? cause.message.replace(/["'].*["']/s, '[value]')
    : cause.message;
  return {
    type: cause.name,
    code: cause.code,
    message: message
      .slice(0, LONGEST_MESSAGE)
      .replace(EMAIL_ADDRESS, '[address]'),
    stack: frames,
  };
}

export const createLog = (level, destination) =>
  pino({level, serializers: {err: describeError}}, destination);
