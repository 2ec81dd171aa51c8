import assert from 'node:assert/strict';
import {readFileSync, readdirSync} from 'node:fs';
import {test} from 'node:test';
import {GENDERS, ROLES} from '@gyeol/domain/accounts';
import {BOOKING_STATUSES, TRANSITIONS} from '@gyeol/domain/booking';
import {HAIR_TRAITS, SCALP_CONDITIONS} from '@gyeol/domain/hair';
import {TREATMENT_TYPES} from '@gyeol/domain/hair-profile';
import {FORMULA_FIELDS, OUTCOMES} from '@gyeol/domain/hair-records';
import {MUTABLE_TOPICS} from '@gyeol/domain/notices/index';
import {REPORT_FIELDS} from '@gyeol/domain/reports';
import {REVIEW_KEYWORDS, REVIEW_SORTS} from '@gyeol/domain/reviews';
import {BLOCK_KINDS} from '@gyeol/domain/schedule';
import {SORTS} from '@gyeol/domain/search';
import {RESOURCES} from '../../src/i18n/resources.js';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(/_(one|other)$/, ''), value]]
      : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(RESOURCES.en.translation));
const korean = new Map(flatten(RESOURCES.ko.translation));

function capturesIn(folder, pattern) {
  const root = new URL(`../../${folder}/`, import.meta.url);
  const sources = readdirSync(root, {recursive: true})
    .filter(name => /\.jsx?$/.test(name) && !name.includes('node_modules'))
    .map(name => readFileSync(new URL(name, root), 'utf8'));
  const captures = sources.flatMap(source =>
    [...source.matchAll(pattern)].map(match => match[1]),
  );
  assert.ok(captures.length > 0);
  return [...new Set(captures)];
}

const assertAllWorded = keys =>
  assert.deepEqual(
    keys.filter(key => !english.has(key)),
    [],
  );

test('English and Korean have the same keys', () => {
  assert.deepEqual([...korean.keys()], [...english.keys()]);
});

test('both languages fill in the same values', () => {
  const valuesOf = text => String(text.match(/{{\w+}}/g)?.sort());
  const differing = [...english.keys()].filter(
    key => valuesOf(english.get(key)) !== valuesOf(korean.get(key)),
  );
  // English says "3rd" where Korean counts.
  assert.deepEqual(differing, ['booking.nthVisit']);
});

test('no Korean text was left in English', () => {
  const isEnglish = text =>
    !/[가-힣]/.test(text) && /[a-z]{3}/i.test(text.replace(/{{\w+}}/g, ''));
  assert.deepEqual([...korean.values()].filter(isEnglish), []);
});

test('every key that a screen asks for exists', () => {
  assertAllWorded(capturesIn('src', /\bt\(\s*'([\w.]+)'/g));
});

test('every key is asked for, by name or as one of a group', () => {
  const names = capturesIn('src', /'(\w+\.[\w.]+)'/g);
  const groups = capturesIn('src', /`(\w+\.[\w.]*)\${/g);
  const unused = [...english.keys()].filter(
    key => !names.includes(key) && !groups.some(group => key.startsWith(group)),
  );
  assert.deepEqual(unused, []);
});

test('every value that the rules list has words', () => {
  const groups = {
    'account.roles': ROLES,
    'account.topics': MUTABLE_TOPICS,
    'appointment.steps': Object.keys(TRANSITIONS),
    'booking.states': BOOKING_STATUSES,
    'hair.genders': GENDERS,
    'hair.scalp': SCALP_CONDITIONS,
    'hair.treatments': TREATMENT_TYPES,
    'record.outcomes': OUTCOMES,
    'record.parts': Object.values(FORMULA_FIELDS).flatMap(Object.keys),
    'reviews.keywords': REVIEW_KEYWORDS,
    'reviews.sorts': REVIEW_SORTS,
    'schedule.kinds': BLOCK_KINDS,
    'search.sorts': SORTS,
    'trust.reasons': REPORT_FIELDS.reason.choices,
    ...Object.fromEntries(
      Object.entries(HAIR_TRAITS).map(([trait, values]) => [
        `hair.${trait}`,
        values,
      ]),
    ),
  };
  assertAllWorded(
    Object.entries(groups).flatMap(([group, values]) =>
      values.map(value => `${group}.${value}`),
    ),
  );
});

test('every refusal that a person can meet has words', () => {
  // These come only from a picture's own request, which shows no text.
  const unseen = ['photo_private', 'link_expired'];
  const codes = capturesIn(
    'server',
    /\b(?:conflict|forbidden|notFound|unauthorised)\('(\w+)'/g,
  );
  assertAllWorded(
    codes
      .filter(code => !unseen.includes(code))
      .map(code => `problems.${code}`),
  );
});
