import {addDays, before, dayOf} from '@gyeol/domain/korean-time';
import {MersenneTwister19937, Random} from 'random-js';
import {createDiaries} from './diaries.js';
import {createPhotoStock} from './photo-stock.js';

const SEED = 1440;
const ROWS_AN_INSERT = 500;

const createRandom = () => new Random(MersenneTwister19937.seed(SEED));

// What every topic shares. `people` fills up by key, such as people.jiwoo.
export function createStage(ctx) {
  const now = ctx.clock.now();
  const at = instant => ({...ctx, clock: {now: () => instant}});
  return {
    db: ctx.db,
    now,
    random: createRandom(),
    people: {},
    photos: createPhotoStock(ctx),
    // Its draws depend on the weekday, and must not shift all the others.
    diaries: createDiaries(createRandom()),
    day: (daysAhead = 0) => addDays(dayOf(now), daysAhead),
    // Both give a ctx for the server's functions, with its clock stopped.
    at,
    ago: span => at(before(now, span)),
    async insert(table, rows) {
      for (let first = 0; first < rows.length; first += ROWS_AN_INSERT) {
        await ctx.db
          .insert(table)
          .values(rows.slice(first, first + ROWS_AN_INSERT));
      }
    },
  };
}

// deal(list) gives each of a list's items once before it gives any again.
export function createDealer(random) {
  const decks = new Map();
  return list => {
    if (!decks.get(list)?.length) {
      decks.set(list, random.shuffle([...list]));
    }
    return decks.get(list).pop();
  };
}
