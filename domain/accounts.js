import {choiceField, patternField, textField} from './fields.js';
import {DAY, MINUTE} from './korean-time.js';

export const ROLES = ['customer', 'designer', 'admin'];
export const GENDERS = ['female', 'male', 'other', 'unspecified'];
export const LANGUAGES = ['ko', 'en'];

export const CODE_DIGITS = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_TRIES = 5;
export const RESEND_WAIT = MINUTE / 2;
export const TICKET_LIFETIME = 30 * MINUTE;
export const SESSION_LIFETIME = 90 * DAY;
export const TIME_TO_UNDO_DELETION = 7 * DAY;

// The in-app browser closes when the identity page sends it here.
export const IDENTITY_RETURN_LINK = 'gyeol://identity';

export const SIGN_IN_CODE = patternField(
  'code',
  text => text.replace(/[\s-]/g, ''),
  digits => /^\d+$/.test(digits) && digits.length === CODE_DIGITS,
);
export const DISPLAY_NAME = textField({min: 1, max: 20});
export const SIGN_UP_ROLE = choiceField(['customer', 'designer']);
