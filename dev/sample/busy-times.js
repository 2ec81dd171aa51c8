import {HOUR, after, instantAt} from '@gyeol/domain/korean-time';
import {blockedTimes} from '../../server/db/schema/schedule.js';
import {book} from './bookings.js';
import {livingNear} from './customers.js';
import {suitsGender} from './looks.js';
import {serviceKeyOf} from './menus.js';

function makeBlock({diaries}, designer, {startsAt, hours, ...block}) {
  diaries.take({designer, startsAt, minutes: hours * 60});
  return {
    ...block,
    designerId: designer.id,
    startsAt,
    endsAt: after(startsAt, hours * HOUR),
  };
}

export const blockTimes = (stage, designer, blocks) =>
  stage.insert(
    blockedTimes,
    blocks.map(({inDays, hour, ...block}) =>
      makeBlock(stage, designer, {
        ...block,
        startsAt: instantAt(stage.day(inDays), hour * 60),
      }),
    ),
  );

function phoneBookingsOf(stage, designer) {
  const {random, diaries, day} = stage;
  return [0, 0, 1, 1, 2, 3, 4, 5, 6, 8].flatMap(inDays => {
    const hours = random.pick([1, 1.5, 2]);
    const startsAt = diaries.anyFreeTime(designer, day(inDays), hours * 60);
    return startsAt
      ? makeBlock(stage, designer, {kind: 'phone_booking', hours, startsAt})
      : [];
  });
}

// Takes some of each designer's coming times, through Gyeol and by phone.
export async function seedBusyTimes(stage, designers, crowd) {
  const {random} = stage;
  for (const designer of designers) {
    const look = random.pick(designer.looks);
    const customer = random.pick(
      livingNear(crowd, designer).filter(({gender}) =>
        suitsGender(look, gender),
      ),
    );
    await book(stage, {
      who: customer.key,
      with: designer.key,
      services: [serviceKeyOf(look)],
      look: look.name,
      inDays: random.integer(1, 4),
    });
  }
  await stage.insert(
    blockedTimes,
    designers.flatMap(designer => phoneBookingsOf(stage, designer)),
  );
}
