import {STATUS_CODES} from 'node:http';
import {isDatabaseUnreachable} from '../db/connect.js';

// `code` is stable, and the app translates it.
export class Problem extends Error {
  constructor(status, code, details) {
    super(code);
    Object.assign(this, {status, code, details});
  }
}

export const unauthorised = code => new Problem(401, code);
export const forbidden = code => new Problem(403, code);
export const notFound = (code = 'not_found') => new Problem(404, code);
export const conflict = (code, details) => new Problem(409, code, details);

export const invalidFields = errors =>
  new Problem(400, 'invalid_input', {
    detail: errors.map(({field, code}) => `${field}: ${code}`).join(', '),
    errors,
  });

export const invalid = (field, code = 'invalid') =>
  invalidFields([{field, code}]);

// The only row of a result, or a 404.
export function found([row]) {
  if (!row) {
    throw notFound();
  }
  return row;
}

function asProblem(error) {
  if (error instanceof Problem) {
    return error;
  }
  // Express and its body parser mark the errors that the caller caused.
  if (error.status >= 400 && error.status < 500) {
    return new Problem(
      error.status,
      error.status === 413 ? 'too_large' : 'bad_request',
    );
  }
  return isDatabaseUnreachable(error)
    ? new Problem(503, 'database_unreachable')
    : new Problem(500, 'server_error');
}

// Express knows an error handler by its four parameters.
// eslint-disable-next-line no-unused-vars
export const answerWithProblem = log => (error, req, res, next) => {
  const {status, code, details} = asProblem(error);
  if (status >= 500 && !(error instanceof Problem)) {
    log.error({err: error, requestId: req.id}, 'request failed');
  }
  // Express's own handler would print the error unfiltered.
  if (res.headersSent) {
    res.destroy();
    return;
  }
  if (details?.retryAfter) {
    res.set('Retry-After', String(details.retryAfter));
  }
  res
    .status(status)
    .set('Cache-Control', 'no-store')
    .type('application/problem+json')
    .json({title: STATUS_CODES[status], status, code, ...details});
};
