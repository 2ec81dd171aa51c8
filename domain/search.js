import {HIGHEST_PRICE} from './designers.js';
import {textField, wonField} from './fields.js';

export const SORTS = ['rating', 'price', 'distance'];
export const NEARBY_KM = 10;
export const MOST_COUNTED = 100;
export const MOST_COMPARED = 3;
export const WORKS_ON_A_CARD = 4;

export const KEYWORD = textField({max: 60});
export const PRICE_BOUND = wonField({
  min: 0,
  max: HIGHEST_PRICE * 100,
  optional: true,
});
