import {HOUR} from '@gyeol/domain/korean-time';
import {attend, book, complete, request, review} from './bookings.js';
import {blockTimes} from './busy-times.js';
import {lookNamed} from './looks.js';
import {detailsOf} from './record-details.js';

// Days from today, hour, customer, services, and the work that she picked.
const DIARY = [
  [-1, 10, 'hana', 'cCurlPerm', 'c-curl-lob-choco-brown'],
  [-1, 14, 'suyeon', 'cut', 'blunt-bob-choco-brown'],
  [-1, 15.5, 'emma', 'moistureCare'],
  [-1, 18, 'mina', 'colour', 'blunt-bob-wine'],
  [0, 10, 'doyun', 'cut'],
  [0, 11, 'yerin', 'colour'],
  [0, 14, 'sua', 'digitalPerm cut', 'goddess-wave-choco-brown'],
  [0, 19, 'chaewon', 'moistureCare'],
  [1, 10, 'jimin', 'roots'],
  [1, 17.5, 'bora', 'digitalPerm', 'wavy-bob-choco-brown'],
  [2, 14, 'harin', 'layeredCut', 'hush-cut-choco-brown'],
  [2, 18, 'eunji', 'cCurlPerm'],
  [3, 10, 'claire', 'balayage', 'goddess-wave-ombre'],
  [5, 18, 'sohee', 'cut moistureCare'],
  [6, 11, 'eunseo', 'colour'],
  [8, 14, 'yeji', 'spiralPerm', 'hippie-perm-copper'],
];

// These give "Same as last time" a formula to copy.
const EARLIER_COLOURS = [
  ['mina', -57, 'blunt-bob-wine'],
  ['yerin', -62, 'c-curl-lob-copper'],
];

const NOTES = {
  doyun: 'Just a tidy-up. I have an interview this week.',
  yerin: 'A little warmer than it is now, please.',
  sua: 'The ends were highlighted last year. Happy to lose a few centimetres.',
  jimin: '두피가 예민한 편이에요. 잘 부탁드려요.',
  harin: 'It has to tie back for school.',
};

const REVIEWS = {
  hana: {
    rating: 5,
    text: 'The ends turn in by themselves, just as promised. She even drew me a little diagram for drying it.',
    keywords: ['listened', 'easy_at_home'],
    pictures: lookNamed('c-curl-lob-choco-brown').pictures,
    delay: 7 * HOUR,
    reply: 'Stick it on the mirror! See you in a few months.',
  },
  suyeon: {
    rating: 5,
    text: '단발 고민만 반년 했는데 진작 자를 걸 그랬어요. 끝이 꽉 차 보여요.',
    keywords: ['listened', 'like_the_photo'],
  },
};

const REQUESTS = [
  {
    who: 'nayeon',
    services: ['cut'],
    inDays: 2,
    hour: 16,
    askedAgo: 18 * HOUR,
    look: 'tassel-cut-natural-black',
    note: 'Going short for the first time. Is jaw length too much?',
  },
  {
    who: 'hayoon',
    services: ['cCurlPerm', 'cut'],
    inDays: 5,
    hour: 10,
    askedAgo: 3 * HOUR,
    note: '결혼식에 가기 전에 정리하고 싶어요.',
  },
  {
    who: 'sofia',
    services: ['roots'],
    inDays: 7,
    hour: 17,
    askedAgo: 0.7 * HOUR,
    isShared: false,
  },
];

const BLOCKS = [
  {
    inDays: 0,
    hour: 17.5,
    hours: 1,
    kind: 'phone_booking',
    note: 'Mrs Han, roots',
  },
  {inDays: 3, hour: 18, hours: 2, kind: 'personal', note: 'Colour class'},
  {inDays: 9, hour: 0, hours: 24, kind: 'day_off', note: 'Family visit'},
];

const recordOf = ({random}, look) => look && {...detailsOf(random, look), look};

async function finish(stage, {visit, details}) {
  await complete(stage, visit, details);
  const written = REVIEWS[visit.customer.key];
  if (written) {
    await review(stage, visit, written);
  }
}

// Gives her confirmed visits, in order.
export async function bookMainDiary(stage) {
  const booked = [];
  for (const [inDays, hour, who, services, look] of DIARY) {
    const visit = await book(stage, {
      who,
      with: 'seoyeon',
      services: services.split(' '),
      inDays,
      hour,
      look,
      note: NOTES[who],
    });
    booked.push({visit, details: recordOf(stage, lookNamed(look))});
  }
  for (const plan of REQUESTS) {
    await request(stage, {...plan, with: 'seoyeon'});
  }
  await blockTimes(stage, stage.people.seoyeon, BLOCKS);
  return booked;
}

export async function workThroughMainDiary(stage, booked) {
  for (const [who, inDays, look] of EARLIER_COLOURS) {
    await attend(stage, {
      who,
      inDays,
      with: 'seoyeon',
      services: ['colour'],
      details: recordOf(stage, lookNamed(look)),
    });
  }
  const started = booked.filter(({visit}) => visit.startsAt <= stage.now);
  // The latest is left for her to complete: before she opens, last night's.
  for (const entry of started.slice(0, -1)) {
    await finish(stage, entry);
  }
}
