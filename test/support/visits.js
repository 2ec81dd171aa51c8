import assert from 'node:assert/strict';
import {eq} from 'drizzle-orm';
import {notices} from '../../server/db/schema/notices.js';
import {COLOUR, CUT} from './factories.js';

export const MINUTES_A_DAY = 24 * 60;
export const UNDER_19 = {birthDate: '2011-03-01'};
export const FORMULA = {shades: '7N + 8A', developer: 6, minutes: 35};

// A completed colour visit. `path` is its record's address.
export async function colourVisit(
  {make},
  {customer, designer, ...request} = {},
) {
  const people = {
    customer: customer ?? (await make.customer()),
    designer: designer ?? (await make.designer({menu: [COLOUR, CUT]})),
  };
  const booking = await make.visit(people.customer, people.designer, request);
  return {...people, booking, path: `/hair-records/${booking.recordId}`};
}

// The same, once its designer has added a formula and photos.
export async function detailedVisit(world, options) {
  const visit = await colourVisit(world, options);
  const {designer, path} = visit;
  const details = {
    formulas: {colour: FORMULA},
    photoIds: [(await designer.upload()).id],
    beforePhotoId: (await designer.upload()).id,
  };
  return {
    ...visit,
    details,
    record: await designer.put(`${path}/details`, details),
  };
}

export async function countNotices({ctx}, person, kind) {
  const rows = await ctx.db
    .select()
    .from(notices)
    .where(eq(notices.userId, person.id));
  return rows.filter(notice => notice.kind === kind).length;
}

export const statusOf = async (person, path) =>
  (await person.send('GET', path)).status;

// One field of every item of a list, read two at a time to cross its pages.
export async function listed(person, path, field = 'id') {
  const first = `${path}${path.includes('?') ? '&' : '?'}limit=2`;
  const values = [];
  for (let next = first; next;) {
    const {items, nextCursor} = await person.get(next);
    values.push(...items.map(item => item[field]));
    next = nextCursor && `${first}&cursor=${nextCursor}`;
  }
  return values;
}

export const assertHas = (actual, wanted) =>
  assert.deepEqual(actual, {...actual, ...wanted});
