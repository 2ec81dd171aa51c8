// Spoils one part of a valid request, so that the rest still reaches the handler.
import fc from 'fast-check';
import {encodeCursor} from '../../../server/http/paging.js';
import {bodyFieldsOf} from './stage.js';

const NIL = '00000000-0000-0000-0000-000000000000';

const NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e21,
  1e308,
];

const DAYS = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '1900-01-01',
  '2099-12-31',
  '9999-12-31',
  '+275760-09-13',
];

const INSTANTS = [
  ...DAYS.map(day => `${day}T00:00:00Z`),
  '1900-01-01T00:00:00+23:30',
  '2099-12-31T23:30:00-23:30',
  '2027-01-20T24:60:60Z',
  '2027-01-20T03:00:00.0000001Z',
];

const TEXTS = [
  '',
  ' ',
  'a NUL \0 inside it',
  'half an emoji \ud83d',
  '%_\\\'"&|!:*(){}$1',
  '__proto__',
  '결'.repeat(1500),
  `e${'\u0301'.repeat(300)}`,
];

const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  'NaN',
  [],
  [null],
  ['a', 'a'],
  {},
  {length: 1e9},
];

const IS_ID = /^[0-9a-f-]{36}$/;

// The edge values of the kind that a place takes.
function edgesFor({value, schema = {}}) {
  const described = JSON.stringify(schema);
  if (IS_ID.test(value) || /uuid/.test(described)) {
    return [NIL, `${NIL}\0`];
  }
  if (/^\d{4}-\d\d-\d\d/.test(value)) {
    return value.includes('T') ? INSTANTS : DAYS;
  }
  if (typeof value === 'number' || /"(number|integer)"/.test(described)) {
    return NUMBERS;
  }
  return (
    schema.enum?.slice(0, 7) ??
    (typeof value === 'string' || /maxLength/.test(described) ? TEXTS : [])
  );
}

function placesIn(value, path) {
  const inner = value && typeof value === 'object' ? Object.entries(value) : [];
  return inner
    .slice(0, Array.isArray(value) ? 2 : undefined)
    .flatMap(([key, item]) => [
      {path: [...path, key], value: item},
      ...placesIn(item, [...path, key]),
    ]);
}

// What the request holds, and what the OpenAPI document says that it could hold.
function placesOf(request) {
  const held = ['params', 'query', 'headers', 'body'].flatMap(part =>
    placesIn(request[part], [part]),
  );
  const documented = [
    ...(request.operation.parameters ?? [])
      .filter(parameter => parameter.in === 'query')
      .map(({name, schema}) => ({path: ['query', name], schema})),
    ...Object.entries(bodyFieldsOf(request)).map(([name, schema]) => ({
      path: ['body', name],
      schema,
    })),
  ];
  const places = new Map();
  for (const place of [...held, ...documented]) {
    const key = place.path.join();
    places.set(key, {...places.get(key), ...place});
  }
  return [...places.values()];
}

export function mutate(whole, {path: [key, ...deeper], value}) {
  const copy = Array.isArray(whole) ? [...whole] : {...whole};
  copy[key] = deeper.length ? mutate(copy[key], {path: deeper, value}) : value;
  return copy;
}

// Sort keys of every shape that a list uses, with one part at an edge.
const CURSORS = [
  ...NUMBERS.flatMap(number => [
    [number],
    [number, NIL],
    [number, '2027-01-01T00:00:00Z', NIL],
  ]),
  ...INSTANTS.flatMap(instant => [
    [instant, NIL],
    [1, instant, NIL],
  ]),
].map(encodeCursor);

export const edgeMutations = request =>
  placesOf(request).flatMap(place =>
    (place.path.at(-1) === 'cursor' ? CURSORS : edgesFor(place)).map(value => ({
      path: place.path,
      value,
    })),
  );

// `realIds` are of things of every kind, so most are the wrong kind.
export function randomMutations(request, realIds) {
  const paths = placesOf(request).map(({path}) => path);
  if (request.body) {
    paths.push(['body']);
  }
  return (
    paths.length > 0 &&
    fc.record({
      path: fc.constantFrom(...paths),
      value: fc.oneof(
        fc.constantFrom(...WRONG_TYPES),
        fc.constantFrom(...realIds),
        fc.constantFrom(...NUMBERS, ...INSTANTS, ...TEXTS),
        fc.string({unit: 'binary'}),
        fc.jsonValue({maxDepth: 2}),
      ),
    })
  );
}
