import {minutesOf} from '@gyeol/domain/booking';
import {
  firstFreeTime,
  freeStartsByDay,
  lastBookableDay,
  startOfSlot,
} from '@gyeol/domain/free-time';
import {addDays, dayOf} from '@gyeol/domain/korean-time';
import {given, preparedRow} from '../../db/prepared.js';
import {isVisibleDesignerId} from '../../db/visibility.js';
import {conflict, notFound} from '../../http/problems.js';
import {menuOf} from '../designers/menu.js';
import {diaryOf, diaryValues, readDiaries} from './diary.js';

// Writing a month of instants afresh costs more than finding them. Only bookable
// slots get here, so this grows by 48 short strings a day.
const slotTexts = new Map();

function textOf(slot) {
  if (!slotTexts.has(slot)) {
    slotTexts.set(slot, startOfSlot(slot).toISOString());
  }
  return slotTexts.get(slot);
}

export const presentFreeTimes = (diary, search) => ({
  days: Array.from(freeStartsByDay(diary, search), (starts, index) => ({
    date: addDays(search.from, index),
    times: starts.map(textOf),
  })),
  week: diary.week,
});

export const pickServices = (menu, serviceIds) =>
  serviceIds.map(serviceId => {
    const service = menu.find(({id}) => id === serviceId);
    if (!service) {
      throw conflict('service_unavailable');
    }
    const {id, type, name, price, durationMin} = service;
    return {id, type, name, price, durationMin};
  });

export const OFFER_QUESTIONS = {
  isVisible: isVisibleDesignerId(given('designerId')),
  menu: menuOf(given('designerId')),
  diary: diaryOf(given('designerId')),
};

const readOffer = preparedRow(OFFER_QUESTIONS);

export async function listFreeTimes(
  {db, clock},
  designerId,
  {serviceIds, ...days},
) {
  const {isVisible, menu, diary} = await readOffer(db, {
    designerId,
    ...diaryValues(days),
  });
  if (!isVisible) {
    throw notFound('designer_unavailable');
  }
  const minutes = minutesOf(pickServices(menu, serviceIds));
  return presentFreeTimes(diary, {...days, minutes, now: clock.now()});
}

// Most designers have room within days, so a query reads only these at first.
export const nearDays = now => ({from: dayOf(now), to: addDays(dayOf(now), 3)});

// Each of `wanted` is {id, minutes, diary}, with the diary of nearDays().
export async function findNextFreeTimes(db, wanted, now) {
  const near = nearDays(now);
  const times = wanted.map(({diary, minutes}) =>
    firstFreeTime(diary, {minutes, now, ...near}),
  );
  const fullIds = wanted.filter((_, index) => !times[index]).map(({id}) => id);
  if (fullIds.length === 0) {
    return times;
  }
  const far = {from: addDays(near.to, 1), to: lastBookableDay(now)};
  const diaries = await readDiaries(db, fullIds, far);
  return wanted.map(
    ({id, minutes}, index) =>
      times[index] ?? firstFreeTime(diaries.get(id), {minutes, now, ...far}),
  );
}
