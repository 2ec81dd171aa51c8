import {z} from 'zod';
import {bearerToken, checkAccess, isAccessRule} from './access.js';
import {id, readInput} from './inputs.js';

// Declares a route: who may call it, what it takes, and the function it calls.
// Path parameters are ids unless `params` says otherwise.
export function route(signature, {params, ...definition}) {
  const [method, path] = signature.split(' ');
  if (!isAccessRule(definition.access)) {
    throw new Error(`${signature} does not say who may call it`);
  }
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return {
    method: method.toLowerCase(),
    path,
    status: 200,
    params: names.length
      ? z.object({
          ...Object.fromEntries(names.map(name => [name, id])),
          ...params,
        })
      : undefined,
    ...definition,
  };
}

const INPUT_PLACES = ['params', 'query', 'headers', 'body'];

export const serveRoute = (ctx, definition) => async (req, res) => {
  const {access, method, limit = 'writes', handle, status} = definition;
  const request = {req, res};
  if (access !== 'anyone') {
    request.user = checkAccess(
      access,
      await ctx.authenticate(bearerToken(req)),
    );
  }
  for (const place of INPUT_PLACES) {
    if (definition[place]) {
      request[place] = readInput(definition[place], req[place] ?? {}, place);
    }
  }
  if (method !== 'get') {
    await (request.user
      ? ctx.spend(limit, request.user.id)
      : ctx.spend('writesByAddress', req.ip));
  }
  const answer = await handle(ctx, request);
  if (definition.answersItself) {
    return;
  }
  res.status(status);
  res.setHeader('Cache-Control', 'no-store');
  res.setHeader('X-Server-Time', ctx.clock.now().toISOString());
  if (status === 204) {
    res.end();
  } else {
    res.json(answer);
  }
};
