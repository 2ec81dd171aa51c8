import {kmBetween} from '@gyeol/domain/distance';
import {firstFreeTime} from '@gyeol/domain/free-time';
import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {publicPhotoUrl} from '@gyeol/domain/photos';
import {WORKS_ON_A_CARD} from '@gyeol/domain/search';
import {and, or, sql} from 'drizzle-orm';
import {eachId, given, prepared} from '../../db/prepared.js';
import {diaryOf, diaryValues} from '../schedule/diary.js';
import {findNextFreeTimes, nearDays} from '../schedule/free-times.js';
import {readCriteria} from './criteria.js';
import {hasEachWord} from './words.js';

const matchingFirst = shape =>
  sql.join(
    [
      shape.wordCount > 0 && sql`${and(...hasEachWord(shape))} desc`,
      shape.wordCount > 1 && sql`${or(...hasEachWord(shape))} desc`,
      shape.hasType && sql`type = ${given('type')} desc`,
      sql`position`,
    ].filter(Boolean),
    sql`, `,
  );

const worksOnCard = shape => sql`to_json(array(
  select array[work_ids[position]::text, work_titles[position], work_photo_ids[position]::text] from (
    select position from (
      select generate_subscripts(work_ids, 1) as position
        ${sql`, unnest(work_types) as type`.if(shape.hasType)}
        ${sql`, unnest(work_keywords) as keywords`.if(shape.wordCount > 0)}
    ) as work
    order by ${matchingFirst(shape)} limit ${sql.raw(String(WORKS_ON_A_CARD))}
  ) as chosen))`;

const read = prepared((db, shape) =>
  db
    .select({
      id: sql`wanted.id`,
      card: sql`card`,
      works: worksOnCard(shape),
      ...(shape.needsDiary && {diary: diaryOf(sql`wanted.id`)}),
    })
    .from(
      sql`${eachId(given('designerIds'))} with ordinality as wanted (id, place)
        join listing_cards using (id)`,
    )
    .orderBy(sql`place`),
);

function presentCard({id, card, works}, offer, nextFreeAt, origin) {
  return {
    id,
    displayName: card.displayName,
    photoUrl: publicPhotoUrl(card.photoId),
    salonName: card.salonName,
    regionCode: card.regionCode,
    ratingAvg: card.ratingAvg,
    reviewCount: card.reviewCount,
    distanceKm: origin ? Math.round(kmBetween(origin, card) * 10) / 10 : null,
    priceFrom: offer.price,
    serviceId: offer.id,
    nextFreeAt,
    prices: Object.fromEntries(
      SERVICE_TYPES.map(type => [type, card.offers[type]?.price ?? null]),
    ),
    works: works.map(([workId, title, photoId]) => ({
      id: workId,
      title,
      imageUrl: publicPhotoUrl(photoId),
    })),
  };
}

// Cards in the order given. A designer who is not listed has none.
// `freeTimes` maps ids to first free times, where the caller has found them.
export async function readCards(
  {db, clock},
  designerIds,
  criteria = readCriteria({}),
  freeTimes = null,
) {
  if (designerIds.length === 0) {
    return [];
  }
  const {type, date, origin, shape, values} = criteria;
  const now = clock.now();
  const days = date ? {from: date, to: date} : nearDays(now);
  const rows = await read(
    db,
    {designerIds, type, needles: values.needles, ...diaryValues(days)},
    {
      wordCount: shape.wordCount,
      hasType: Boolean(type),
      needsDiary: !freeTimes,
    },
  );

  const offers = rows.map(({card}) => card.offers[type] ?? card.offers.any);
  const wanted = rows.map(({id, diary}, index) => ({
    id,
    diary,
    minutes: offers[index].durationMin,
  }));
  const times = date
    ? wanted.map(
        ({id, diary, minutes}) =>
          freeTimes?.get(id) ?? firstFreeTime(diary, {minutes, now, ...days}),
      )
    : await findNextFreeTimes(db, wanted, now);
  return rows.map((row, index) =>
    presentCard(row, offers[index], times[index], origin),
  );
}
