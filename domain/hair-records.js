import {numberField, textField} from './fields.js';
import {DAY, addDays, after, dayOf, toMillis} from './korean-time.js';

export const MOST_RECORD_PHOTOS = 3;
export const DEVELOPER_STRENGTHS = [1.5, 3, 6, 9, 12];
export const NEXT_VISIT_WEEKS = [4, 6, 8, 12, 16, 24];
export const OUTCOMES = ['held_well', 'faded_early', 'irritated'];
const DETAILS_TIME = 7 * DAY;

const figure = limits => numberField({min: 0, optional: true, ...limits});
const MINUTES = figure({max: 240, unit: /(분|min(ute)?s?)$/i});

export const FORMULA_FIELDS = {
  colour: {
    shades: textField({max: 80}),
    developer: figure({max: 12, decimals: 1, unit: /%$/}),
    minutes: MINUTES,
    bleachRounds: figure({max: 6, unit: /(회|번|x)$/i}),
  },
  perm: {
    solution: textField({max: 80}),
    rodSize: figure({max: 60, unit: /(mm|호)$/i}),
    minutes: MINUTES,
  },
  cut: {
    lengthOff: figure({max: 100, decimals: 1, unit: /cm$/i}),
    guard: figure({max: 40, decimals: 1, unit: /mm$/i}),
  },
  care: {treatment: textField({max: 80})},
};

export const RECORD_FIELDS = {
  productsUsed: textField({max: 200}),
  notes: textField({max: 1000, multiline: true}),
};

export const OWN_NOTE = textField({max: 500, multiline: true});

export const detailsDeadlineOf = ({createdAt}) =>
  after(createdAt, DETAILS_TIME);

export const mayAddDetails = (record, now) =>
  toMillis(now) <= toMillis(detailsDeadlineOf(record));

export const dueDayOf = (visitedAt, weeks) =>
  weeks ? addDays(dayOf(visitedAt), weeks * 7) : null;
