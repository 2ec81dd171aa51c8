// Hundreds of completed visits, written in bulk as the server would leave them.
import {deadlineFor, minutesOf, totalOf} from '@gyeol/domain/booking';
import {SLOT, endOfVisit} from '@gyeol/domain/free-time';
import {dueDayOf} from '@gyeol/domain/hair-records';
import {DAY, MINUTE, after, before, dayOf} from '@gyeol/domain/korean-time';
import {bookings} from '../../server/db/schema/bookings.js';
import {treatments} from '../../server/db/schema/hair-profiles.js';
import {hairRecords} from '../../server/db/schema/hair-records.js';
import {availabilitySlots} from '../../server/db/schema/schedule.js';
import {bareRecordOf} from '../../server/features/hair-records/create-record.js';
import {livingNear} from './customers.js';
import {suitsGender, traitsOf} from './looks.js';
import {serviceKeyOf} from './menus.js';
import {detailsOf} from './record-details.js';

// Yesterday and today are left to the visits that are written by hand.
const NEWEST_DAYS_AGO = 2;
const DAYS_OF_HISTORY = 360;
const REVIEWS_A_VERIFIED_WORK = 7;

const preferring = (list, test) => (list.some(test) ? list.filter(test) : list);

function chooseCustomer(random, {neighbours, regulars, look}) {
  const suited = preferring(
    neighbours.filter(({gender}) => suitsGender(look, gender)),
    ({hair}) => hair.length === traitsOf(look).length,
  );
  return random.pick(
    random.bool(0.25) ? preferring(suited, one => regulars.has(one)) : suited,
  );
}

function makeBooking({random, diaries, day}, {designer, customer, look}) {
  const {menu} = designer;
  const addsCut = look.style.category !== 'cut' && random.bool(0.4);
  const cut = (customer.gender === 'male' && menu.mensCut) || menu.cut;
  const services = [menu[serviceKeyOf(look)], ...(addsCut ? [cut] : [])];
  const minutes = minutesOf(services);
  // Squared, so that recent weeks are the busiest.
  const daysAgo =
    NEWEST_DAYS_AGO + Math.floor(random.real(0, 1) ** 2 * DAYS_OF_HISTORY);
  const startsAt = diaries.takeNear(
    {designer, customer, minutes},
    day(-daysAgo),
    {direction: -1, daysApart: 14},
  );
  const createdAt = before(
    startsAt,
    random.integer(2, 9) * DAY + random.integer(0, 90) * MINUTE,
  );
  const confirmedAt = after(createdAt, random.integer(4, 90) * MINUTE);
  const endsAt = endOfVisit(startsAt, minutes);
  return {
    id: random.uuid4(),
    slotId: random.uuid4(),
    customerId: customer.id,
    designerId: designer.id,
    salonName: designer.salonName,
    serviceId: services[0].id,
    services,
    total: totalOf(services),
    startsAt,
    endsAt,
    createdAt,
    respondBy: deadlineFor(startsAt, createdAt),
    profileShared: random.bool(0.7),
    status: 'completed',
    steps: [
      {action: 'request', by: 'customer', at: createdAt, startsAt},
      {action: 'confirm', by: 'designer', at: confirmedAt},
      {action: 'complete', by: 'designer', at: endsAt},
    ],
  };
}

function makeRecord(
  {random, photos, day},
  {customer, look, isPublished},
  booking,
) {
  const record = {...bareRecordOf(booking, booking.endsAt), id: random.uuid4()};
  if (!isPublished && random.bool(0.2)) {
    return record;
  }
  const reserve = picture =>
    picture && photos.reserve(customer, picture, 'record', record.id);
  const details = detailsOf(random, look);
  const dueOn = dueDayOf(booking.startsAt, details.nextVisitWeeks);
  return {
    ...record,
    ...details,
    ...(isPublished && {
      photoIds: look.pictures.map(reserve),
      beforePhotoId: reserve(look.before),
    }),
    dueOn,
    isDueHandled: dueOn <= day(),
    detailedAt: after(booking.endsAt, 5 * MINUTE),
  };
}

// The first few become Verified visit works, on every other look of hers.
function visitsTo(stage, designer, neighbours) {
  const {random} = stage;
  const {looks, aim} = designer;
  const verifiedLooks = looks
    .filter((_, position) => position % 2 === 0)
    .slice(0, Math.floor(aim.reviewCount / REVIEWS_A_VERIFIED_WORK));
  const regulars = new Set();
  return Array.from({length: aim.reviewCount}, (_, index) => {
    const look = verifiedLooks[index] ?? random.pick(looks);
    const customer = chooseCustomer(random, {neighbours, regulars, look});
    regulars.add(customer);
    const visit = {
      designer,
      customer,
      look,
      isPublished: index < verifiedLooks.length,
    };
    const booking = makeBooking(stage, visit);
    return {...visit, booking, record: makeRecord(stage, visit, booking)};
  });
}

const firstSlotOf = ({booking: {slotId, designerId, startsAt}}) => ({
  id: slotId,
  designerId,
  startsAt,
  endsAt: after(startsAt, SLOT),
});

function treatmentsOf({record}) {
  const isBleached = record.formulas?.colour?.bleachRounds > 0;
  return [...record.serviceTypes, ...(isBleached ? ['bleach'] : [])].map(
    type => ({
      type,
      recordId: record.id,
      userId: record.customerId,
      date: dayOf(record.visitedAt),
      place: 'gyeol',
    }),
  );
}

export async function seedPastVisits(stage, designers, crowd) {
  const visits = designers.flatMap(designer =>
    visitsTo(stage, designer, livingNear(crowd, designer)),
  );
  await stage.insert(availabilitySlots, visits.map(firstSlotOf));
  await stage.insert(
    bookings,
    visits.map(({booking}) => booking),
  );
  await stage.insert(
    hairRecords,
    visits.map(({record}) => record),
  );
  await stage.insert(treatments, visits.flatMap(treatmentsOf));
  return visits;
}
