// A world with the scene in it, and one valid request for each route.
import {createClient, fileForm} from '../client.js';
import {worldForFile} from '../world-for-file.js';
import {accountRequests} from './account-requests.js';
import {
  consultationRequests,
  moderationRequests,
  styleRequests,
} from './community-requests.js';
import {designerRequests, visitRequests} from './salon-requests.js';
import {setScene} from './scene.js';

const TABLES = [
  accountRequests,
  designerRequests,
  visitRequests,
  consultationRequests,
  styleRequests,
  moderationRequests,
];

const operationsOf = ({paths}) =>
  Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );

const asText = value =>
  (typeof value === 'string'
    ? value
    : JSON.stringify(value ?? null)
  ).toWellFormed();

// A list repeats its name, as in ?type=cut&type=perm.
const pairsOf = (values = {}) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map(item => [name, asText(item)]),
    );

export async function setStage() {
  const world = await worldForFile();
  const scene = await setScene(world);
  await world.settle();
  const operations = operationsOf(await world.stranger.get('/openapi.json'));
  const requests = TABLES.flatMap(table => Object.entries(table(scene))).map(
    ([route, {id, ...request}]) => ({
      route,
      params: id && {id},
      operation: operations[route],
      ...request,
    }),
  );

  function send({route, by, params, query, headers, body, file}) {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/{(\w+)}/g, (_, name) =>
      encodeURIComponent(asText(params[name])),
    );
    return createClient(world.url, by.token).send(
      method,
      `${path}?${new URLSearchParams(pairsOf(query))}`,
      file ? fileForm(file) : body,
      Object.fromEntries(
        pairsOf(headers).map(([name, text]) => [name, encodeURI(text)]),
      ),
    );
  }

  return {world, scene, operations, requests, send};
}

export const isWrite = ({route}) => !route.startsWith('GET ');

export const bodyFieldsOf = ({operation}) =>
  operation.requestBody?.content['application/json']?.schema.properties ?? {};
