import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR, MINUTE, after} from '@gyeol/domain/korean-time';
import fc from 'fast-check';
import {assertSlotsMatchBookings} from '../support/diary-agreement.js';
import {CUT, PERM, everyDay} from '../support/factories.js';
import {createStoppedClock} from '../support/stopped-clock.js';
import {worldForFile} from '../support/world-for-file.js';
import {WORLD_START} from '../support/world.js';

const clock = createStoppedClock();
const world = await worldForFile({clock});
const {make} = world;

// Everything happens on two evenings, so that the steps run into each other.
const DAYS = `from=${world.day(0)}&to=${world.day(1)}`;
const STARTS = [0, 1].flatMap(daysAhead =>
  Array.from({length: 13}, (_, index) => {
    const minute = 1050 + 30 * index;
    return {
      minute,
      startsAt: after(
        world.at(daysAhead, '00:00'),
        minute * MINUTE,
      ).toISOString(),
    };
  }),
);
const HOURS = [
  [[1080, 1440]],
  [
    [1080, 1230],
    [1290, 1440],
  ],
  [[1140, 1380]],
];
const MENU = [{...CUT, durationMin: 20}, {...CUT, durationMin: 70}, PERM];

// Listed as often as each should come up.
const ACTIONS =
  'book book book move move cancel confirm confirm decline callOff finish wait setHours block unblock'.split(
    ' ',
  );

const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  pick: fc.nat(59),
  start: fc.constantFrom(...STARTS),
  flag: fc.boolean(),
});

const oneOf = (list, pick) => list[pick % list.length];

// Gives the answer, or nothing when the server says 409.
const attempt = call =>
  call.catch(error => {
    assert.equal(error.problem?.status, 409, error.message);
  });

// Plays steps against the server, and keeps its own plain account of the diary.
async function openSalon() {
  let hours = HOURS[0];
  let visits = [];
  const blocks = [];
  const designer = await make.designer({
    menu: MENU,
    week: everyDay(...hours),
    wantsEmail: false,
  });

  const expectedTimes = (minutes, moving) =>
    STARTS.filter(({minute, startsAt}) => {
      const endsAt = after(startsAt, minutes * MINUTE).toISOString();
      return (
        Date.parse(startsAt) - clock.now() >= HOUR &&
        hours.some(
          ([opens, closes]) => opens <= minute && minute + minutes <= closes,
        ) &&
        [...visits, ...blocks].every(
          taken =>
            taken === moving ||
            taken.endsAt <= startsAt ||
            taken.startsAt >= endsAt,
        )
      );
    }).map(({startsAt}) => startsAt);

  async function takeIfOffered({offer, expected, startsAt, take}) {
    assert.deepEqual(
      offer.days.flatMap(({times}) => times),
      expected,
    );
    const booking = await attempt(take());
    assert.equal(Boolean(booking), expected.includes(startsAt));
    return booking;
  }

  const change =
    (side, ...paths) =>
    async ({visit, flag}) => {
      const person = side === 'designer' ? designer : visit?.customer;
      return (
        visit &&
        attempt(
          person.post(`/bookings/${visit.id}/${oneOf(paths, Number(flag))}`, {
            reason: 'Sorry',
          }),
        )
      );
    };

  async function editSchedule(method, path, edit, cancels) {
    const {body} = await designer.send(method, path, edit);
    if (body.code !== 'schedule_collision') {
      assert.equal(body.code, undefined);
      return body;
    }
    const bookingIds = body.bookings.map(({id}) => id);
    visits = visits.filter(({id}) => !cancels || !bookingIds.includes(id));
    return designer[method.toLowerCase()](path, {
      ...edit,
      collisions: {bookingIds, cancelReason: cancels ? 'Flu' : undefined},
    });
  }

  const actions = {
    async book({pick, start: {startsAt}}) {
      const customer = await make.customer({wantsEmail: false});
      const {id, durationMin} = oneOf(designer.services, pick);
      const booking = await takeIfOffered({
        offer: await customer.get(
          `/designers/${designer.id}/free-times?serviceIds=${id}&${DAYS}`,
        ),
        expected: expectedTimes(durationMin),
        startsAt,
        take: () =>
          make.request(customer, designer, {serviceIds: [id], startsAt}),
      });
      return booking && visits.push({...booking, customer});
    },
    move: async ({visit, start: {startsAt}}) =>
      visit &&
      startsAt !== visit.startsAt &&
      (visit.status === 'pending' ||
        Date.parse(visit.startsAt) - clock.now() >= 3 * HOUR) &&
      takeIfOffered({
        offer: await visit.customer.get(
          `/bookings/${visit.id}/free-times?${DAYS}`,
        ),
        expected: expectedTimes(visit.services[0].durationMin, visit),
        startsAt,
        take: () =>
          visit.customer.post(`/bookings/${visit.id}/reschedule`, {startsAt}),
      }),
    cancel: change('customer', 'cancel'),
    confirm: change('designer', 'confirm'),
    decline: change('designer', 'decline'),
    callOff: change('designer', 'cancel'),
    finish: change('designer', 'complete', 'no-show'),
    async wait({pick}) {
      await clock.advance(oneOf([35, 410, 700], pick));
      await world.jobs.sweep();
      const count = visits.length;
      visits = visits.filter(
        ({status, respondBy}) =>
          status !== 'pending' || Date.parse(respondBy) > clock.now(),
      );
      return visits.length < count;
    },
    setHours({pick, flag}) {
      hours = oneOf(HOURS, pick);
      return editSchedule(
        'PUT',
        '/schedule/hours',
        {week: everyDay(...hours)},
        flag,
      );
    },
    async block({pick, flag, start: {startsAt}}) {
      const endsAt = after(startsAt, oneOf([30, 90, 120], pick) * MINUTE);
      return blocks.push(
        await editSchedule(
          'POST',
          '/schedule/blocks',
          {kind: 'walk_in', startsAt, endsAt},
          flag,
        ),
      );
    },
    unblock: () =>
      blocks.length > 0 &&
      designer.delete(`/schedule/blocks/${blocks.shift().id}`),
  };

  // Tells whether the step changed anything.
  return async function play({action, ...choices}) {
    const visit = oneOf(visits, choices.pick);
    const result = await actions[action]({...choices, visit});
    visits = visits
      .map(one => (one.id === result?.id ? {...one, ...result} : one))
      .filter(({status}) => status === 'pending' || status === 'confirmed');
    return Boolean(result);
  };
}

test('whatever happens, slots and bookings agree, and just the times offered can be taken', async () => {
  const effective = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 10, maxLength: 70, size: 'max'}),
      async steps => {
        clock.set(WORLD_START);
        const play = await openSalon();
        for (const next of steps) {
          if (await play(next)) {
            effective.add(next.action);
          }
          await assertSlotsMatchBookings(world.ctx.db);
        }
      },
    ),
    {seed: 20270114, numRuns: 12, endOnFailure: true},
  );
  assert.deepEqual(effective, new Set(ACTIONS));
});
