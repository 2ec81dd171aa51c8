import {
  PHONE,
  choiceField,
  numberField,
  textField,
  wonField,
} from './fields.js';
import {SERVICE_TYPES} from './hair.js';
import {DISTRICT_CODE} from './regions.js';

export const MOST_SERVICES = 40;
export const HIGHEST_PRICE = 5_000_000;

export const PRICE = wonField({min: 1000, max: HIGHEST_PRICE});
export const BIO = textField({max: 300, multiline: true});

export const SERVICE_FIELDS = {
  type: choiceField(SERVICE_TYPES),
  name: textField({min: 1, max: 40}),
  price: PRICE,
  durationMin: numberField({min: 10, max: 480, unit: /(분|min(ute)?s?)$/i}),
};

export const SALON_FIELDS = {
  salonName: textField({min: 1, max: 40}),
  regionCode: DISTRICT_CODE,
  address: textField({min: 1, max: 120}),
  phone: PHONE,
};

export const isInKorea = ({lat, lng}) =>
  lat >= 33 && lat <= 39 && lng >= 124 && lng <= 132;

// Of two at one price, the shorter fits more free times.
export const cheapestOf = services =>
  [...services].sort(
    (a, b) => a.price - b.price || a.durationMin - b.durationMin,
  )[0];

export const shownRating = average => Math.round(average * 10) / 10;
