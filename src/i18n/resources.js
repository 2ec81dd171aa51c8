import account from './words/account.js';
import appointment from './words/appointment.js';
import booking from './words/booking.js';
import catalogue from './words/catalogue.js';
import common from './words/common.js';
import console from './words/console.js';
import consult from './words/consult.js';
import designer from './words/designer.js';
import fields from './words/fields.js';
import hair from './words/hair.js';
import moderation from './words/moderation.js';
import myStyle from './words/my-style.js';
import photos from './words/photos.js';
import problems from './words/problems.js';
import record from './words/record.js';
import regions from './words/regions.js';
import reviews from './words/reviews.js';
import schedule from './words/schedule.js';
import search from './words/search.js';
import signIn from './words/sign-in.js';
import styles from './words/styles.js';
import tabs from './words/tabs.js';
import trust from './words/trust.js';
import work from './words/work.js';

export const LANGUAGE_NAMES = {ko: '한국어', en: 'English'};

// Each text is [English, Korean], side by side so that they change together.
// English that depends on a count is {one, other}.
const WORDS = {
  account,
  appointment,
  booking,
  catalogue,
  common,
  console,
  consult,
  designer,
  fields,
  hair,
  moderation,
  myStyle,
  photos,
  problems,
  record,
  regions,
  reviews,
  schedule,
  search,
  signIn,
  styles,
  tabs,
  trust,
  work,
};

function entriesFor(key, value, side) {
  if (!Array.isArray(value)) {
    return [[key, sideOf(value, side)]];
  }
  const text = value[side];
  return typeof text === 'string'
    ? [[key, text]]
    : Object.entries(text).map(([form, counted]) => [
        `${key}_${form}`,
        counted,
      ]);
}

const sideOf = (words, side) =>
  Object.fromEntries(
    Object.entries(words).flatMap(([key, value]) =>
      entriesFor(key, value, side),
    ),
  );

export const RESOURCES = {
  en: {translation: sideOf(WORDS, 0)},
  ko: {translation: sideOf(WORDS, 1)},
};
