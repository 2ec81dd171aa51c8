import {DAY, HOUR, after, before} from '@gyeol/domain/korean-time';
import {eq} from 'drizzle-orm';
import {hairRecords} from '../../server/db/schema/hair-records.js';
import {
  cancelBooking,
  changeBooking,
} from '../../server/features/bookings/change-booking.js';
import {readBrief} from '../../server/features/briefs/brief.js';
import {annotateRecord} from '../../server/features/hair-records/own-record.js';
import {askToPublish} from '../../server/features/hair-records/publish.js';
import {answer, attend, book, request} from './bookings.js';
import {lookNamed} from './looks.js';
import {describeWork} from './portfolios.js';

const COPPER = lookNamed('c-curl-lob-copper');

const HISTORY = [
  {
    with: 'haeun',
    services: ['layeredCut'],
    inDays: -383,
    details: {
      look: lookNamed('long-layered-choco-brown'),
      formulas: {cut: {lengthOff: 4}},
      notes:
        'Long layers from the chin down. No thinning: the ends are fine already.',
      nextVisitWeeks: 12,
    },
    review: {
      rating: 5,
      text: 'Kept my length and still gave it some movement. Cutting it dry really works.',
      keywords: ['listened', 'on_time'],
    },
  },
  {
    with: 'minjun',
    services: ['cCurlPerm'],
    inDays: -152,
    details: {
      look: lookNamed('c-curl-lob-choco-brown'),
      formulas: {
        perm: {solution: 'Cysteamine, mild', rodSize: 26, minutes: 12},
      },
      productsUsed: 'Protein primer on the bleached ends',
      notes:
        'Kept the time short because of the old bleach. Roll the ends inwards as you dry.',
      nextVisitWeeks: 16,
    },
    review: {
      rating: 4,
      text: 'A pretty curl, and very careful with my bleached ends. It dropped sooner than I hoped.',
      keywords: ['gentle', 'price_as_listed'],
      delay: 25 * DAY,
      reply: 'Thank you! Next time we can go one rod size down.',
    },
    own: {
      outcome: 'faded_early',
      ownNote: 'Dropped after three weeks. Ask for smaller rods.',
    },
  },
  {
    with: 'seoyeon',
    services: ['moistureCare'],
    inDays: -98,
    details: {
      look: lookNamed('c-curl-lob-natural-black'),
      formulas: {care: {treatment: 'Three-step moisture, with steam'}},
      productsUsed: 'Ceramide mask',
      notes:
        'Patch test for colour done behind the left ear. Strong enough to dye next time.',
      nextVisitWeeks: 6,
    },
    review: {
      rating: 5,
      text: 'I came for colour and she told me to repair it first. It cost her a sale and won her a regular.',
      keywords: ['listened', 'gentle'],
    },
  },
  {
    with: 'seoyeon',
    services: ['colour', 'cut'],
    inDays: -49,
    details: {
      look: COPPER,
      formulas: {
        colour: {
          shades: '7.43 + 8.34, 2 : 1',
          developer: 6,
          minutes: 30,
          bleachRounds: 0,
        },
        cut: {lengthOff: 3},
      },
      productsUsed: 'PPD-free colour cream, scalp barrier oil',
      notes:
        'Wash in cool water for the first week. The ends are porous, so keep irons under 160 °C.',
      nextVisitWeeks: 8,
    },
    review: {
      rating: 5,
      text: 'Colour usually washes out of my hair within a fortnight. She changed the mix for my ends and this copper has held.',
      keywords: ['listened', 'like_the_photo', 'price_as_listed'],
      pictures: COPPER.pictures,
      delay: 35 * DAY,
      reply: 'So glad! Keep up the cool rinses.',
    },
    own: {
      outcome: 'held_well',
      ownNote: 'My favourite so far. No itching at all.',
    },
    isAskedToPublish: true,
  },
  {
    with: 'nabi',
    services: ['scalpCare'],
    inDays: -64,
    details: {
      formulas: {care: {treatment: 'Soothing scalp mask, unscented'}},
      notes:
        'A little dry at the crown. Rinse for longer, and dry the roots before bed.',
    },
  },
];

async function askToShow({db, ago, people, random}, recordId) {
  const [{photoIds, beforePhotoId}] = await db
    .select()
    .from(hairRecords)
    .where(eq(hairRecords.id, recordId));
  await askToPublish(ago(5 * HOUR), people.seoyeon, recordId, {
    ...describeWork(random, people.seoyeon, COPPER),
    photoIds,
    beforePhotoId,
  });
}

async function seedHairHistory(stage) {
  for (const plan of HISTORY) {
    const {recordId} = await attend(stage, {...plan, who: 'jiwoo'});
    if (plan.own) {
      await annotateRecord(
        stage.ago(14 * DAY),
        stage.people.jiwoo,
        recordId,
        plan.own,
      );
    }
    if (plan.isAskedToPublish) {
      await askToShow(stage, recordId);
    }
  }
}

const planOf = (designer, service, inDays, more) => ({
  who: 'jiwoo',
  with: designer,
  services: [service],
  inDays,
  ...more,
});

async function seedMissedVisits(stage) {
  const {at} = stage;
  const missed = await book(stage, planOf('jisoo', 'cut', -230));
  await changeBooking(at(missed.endsAt), missed.designer, missed.id, {
    action: 'noShow',
  });
  const declined = await request(stage, planOf('yuna', 'roots', -20));
  await answer(stage, declined, {
    action: 'decline',
    reason: 'Sorry, I am out of PPD-free dye until next month.',
  });
  const cancelled = await book(stage, planOf('haeun', 'cut', -11));
  await cancelBooking(
    at(before(cancelled.startsAt, DAY)),
    cancelled.customer,
    cancelled.id,
    'A work trip came up.',
  );
}

async function seedComingVisits(stage) {
  const {id, designer, askedAt} = await book(
    stage,
    planOf('seoyeon', 'colour', 2, {
      hour: 11,
      askedAgo: 20 * HOUR,
      note: 'The same copper as last time, please.',
    }),
  );
  await readBrief(stage.at(after(askedAt, HOUR)), designer, id);
  await request(
    stage,
    planOf('haeun', 'layeredCut', 10, {
      askedAgo: HOUR,
      look: 'hush-cut-choco-brown',
      note: 'Like this, but keeping the length at the back.',
    }),
  );
}

export async function seedMainCustomer(stage) {
  await seedHairHistory(stage);
  await seedMissedVisits(stage);
  await seedComingVisits(stage);
}
