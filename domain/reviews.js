import {textField} from './fields.js';
import {DAY, toMillis} from './korean-time.js';

export const RATINGS = [1, 2, 3, 4, 5];
export const REVIEW_SORTS = ['newest', 'highest', 'lowest'];
export const REVIEW_KEYWORDS = [
  'listened',
  'like_the_photo',
  'easy_at_home',
  'price_as_listed',
  'on_time',
  'gentle',
];
export const MOST_REVIEW_PHOTOS = 3;
const EDIT_TIME = 30 * DAY;

export const REVIEW_TEXT = textField({max: 500, multiline: true});
export const REPLY_TEXT = textField({min: 1, max: 500, multiline: true});

export const isReviewEditable = ({createdAt}, now) =>
  toMillis(now) - toMillis(createdAt) <= EDIT_TIME;
