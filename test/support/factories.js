// People are written straight to the database. All else goes through the API.
import {randomUUID} from 'node:crypto';
import {MINUTE, addDays, dayOf} from '@gyeol/domain/korean-time';
import {users} from '../../server/db/schema/accounts.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {
  changeDesigner,
  setProfile,
} from '../../server/features/designers/change-designer.js';
import {openProfile} from '../../server/features/designers/own-profile.js';
import {createClient} from './client.js';

export const CUT = {type: 'cut', name: 'Cut', price: 30_000, durationMin: 60};
export const PERM = {
  type: 'perm',
  name: 'Digital perm',
  price: 150_000,
  durationMin: 120,
};
export const COLOUR = {
  type: 'colour',
  name: 'Full colour',
  price: 90_000,
  durationMin: 90,
};

export const everyDay = (...ranges) => Array(7).fill(ranges);

const SALON = {
  salonName: 'Salon Bom',
  address: '12 Wausan-ro',
  phone: '023330101',
  verificationStatus: 'approved',
};

export function createFactories({ctx, url, advance}) {
  let count = 0;

  // A person is her account's row, her token and a signed-in client in one.
  async function person(role, changes) {
    const now = ctx.clock.now();
    const name = `${role}${++count}`;
    const [user] = await ctx.db
      .insert(users)
      .values({
        role,
        email: `${name}@test.example`,
        displayName: name,
        legalName: `Legal ${name}`,
        birthDate: '1995-05-05',
        verificationId: randomUUID(),
        regionCode: '11440',
        language: 'en',
        verifiedAt: now,
        termsAcceptedAt: now,
        createdAt: now,
        ...changes,
      })
      .returning();
    const token = await startSession(ctx, user.id);
    return {...user, token, ...createClient(url, token)};
  }

  const make = {
    customer: changes => person('customer', changes),

    moderator: changes => person('admin', changes),

    async designer({
      menu = [CUT],
      week = everyDay([600, 1200]),
      profile,
      ...changes
    } = {}) {
      const designer = {...(await person('designer', changes)), services: []};
      await openProfile(ctx.db, designer);
      await changeDesigner(ctx.db, designer.id, tx =>
        setProfile(tx, designer.id, {...SALON, ...profile}),
      );
      for (const service of menu) {
        designer.services.push(await designer.post('/services', service));
      }
      await designer.put('/schedule/hours', {week});
      return designer;
    },

    // Her first service at the first free time, unless told otherwise.
    async request(
      customer,
      designer,
      {serviceIds = [designer.services[0].id], startsAt, ...more} = {},
    ) {
      const today = dayOf(ctx.clock.now());
      const findTime = async () => {
        const {days} = await customer.get(
          `/designers/${designer.id}/free-times?serviceIds=${serviceIds}&from=${today}&to=${addDays(today, 7)}`,
        );
        return days.flatMap(({times}) => times)[0];
      };
      return customer.post('/bookings', {
        designerId: designer.id,
        serviceIds,
        startsAt: startsAt ?? (await findTime()),
        ...more,
      });
    },

    async booking(customer, designer, request) {
      const {id} = await make.request(customer, designer, request);
      return designer.post(`/bookings/${id}/confirm`);
    },

    // Moves the clock on to the booking's start, and completes it.
    async visit(customer, designer, request) {
      const {id, startsAt} = await make.booking(customer, designer, request);
      await advance((Date.parse(startsAt) - ctx.clock.now()) / MINUTE + 1);
      return designer.post(`/bookings/${id}/complete`);
    },

    async work(designer, draft) {
      const photo = await designer.upload();
      const {id} = await designer.post('/works', {
        title: 'Soft layers',
        serviceId: designer.services[0].id,
        photoIds: [photo.id],
        ...draft,
      });
      return designer.get(`/works/${id}`);
    },
  };
  return make;
}
