import {
  LEAD_TIME,
  firstFreeTime,
  lastBookableDay,
} from '@gyeol/domain/free-time';
import {after, dayOf} from '@gyeol/domain/korean-time';
import {sql} from 'drizzle-orm';
import {eachId, given, preparedRow} from '../../db/prepared.js';
import {diaryOf, diaryValues} from '../schedule/diary.js';
import {shortlist} from './shortlist.js';

// On a day when nobody is free, the scan stops here and hands back a cursor.
const MOST_CHECKED = 300;
const SPARE = 8;

const readDays = preparedRow({
  days: sql`to_json(array(
    select json_build_object(
      'diary', ${diaryOf(sql`wanted.id`)},
      'minutes', (select card #> array['offers', ${given('priceKind')}, 'durationMin'] from listing_cards where id = wanted.id))
    from ${eachId(given('designerIds'))} with ordinality as wanted (id, place) order by place))`,
});

// Gives {key, time} for those who are free, with the first time that each is.
async function keepFree(db, keys, {date, shape}, now) {
  const day = {from: date, to: date};
  const {days} = await readDays(db, {
    designerIds: keys.map(([, id]) => id),
    priceKind: shape.priceKind,
    ...diaryValues(day),
  });
  return days
    .map(({diary, minutes}, index) => ({
      key: keys[index],
      time: firstFreeTime(diary, {minutes, now, ...day}),
    }))
    .filter(({time}) => time);
}

// Enough to find those still missing at the rate seen so far, and some to spare.
const batchSize = (missing, found, checked) =>
  Math.ceil(((missing + SPARE) * (checked + 1)) / (found + 1));

// Walks the shortlist in batches, until more than a page is free that
// day. `resumeAt` is where it stopped, or null if it reached the end.
export async function scanForDay({db, clock}, criteria, {cursor, limit}) {
  const now = clock.now();
  const free = [];
  if (
    criteria.date < dayOf(after(now, LEAD_TIME)) ||
    criteria.date > lastBookableDay(now)
  ) {
    return {free, resumeAt: null};
  }
  let resumeAt = cursor;
  let checked = 0;
  do {
    const size = Math.min(
      batchSize(limit + 1 - free.length, free.length, checked),
      MOST_CHECKED - checked,
    );
    const {keys} = await shortlist(db, criteria, {
      cursor: resumeAt,
      size: size + 1,
    });
    free.push(...(await keepFree(db, keys.slice(0, size), criteria, now)));
    resumeAt = keys.length > size ? keys[size - 1] : null;
    checked += size;
  } while (resumeAt && free.length <= limit && checked < MOST_CHECKED);
  return {free, resumeAt};
}
