import {textField} from './fields.js';
import {HOUR, toMillis} from './korean-time.js';

export const MOST_OWN_PHOTOS = 3;
export const MOST_ANSWERS = 5;
export const MOST_PREVIEW_TRIES = 3;
export const MOST_SUGGESTED_TIMES = 3;
export const MOST_MESSAGES = 200;
export const MOST_SUGGESTIONS = 10;
export const SUGGESTION_LIFETIME = 72 * HOUR;

export const QUESTION = textField({min: 10, max: 1000, multiline: true});
export const ANSWER = textField({min: 1, max: 1000, multiline: true});
export const MESSAGE = ANSWER;

export const isTakingAnswers = ({isOpenToAll, status, answerCount}) =>
  isOpenToAll && status !== 'closed' && answerCount < MOST_ANSWERS;

export const mayTryPreview = ({previewStatus, previewTries}) =>
  ['none', 'failed'].includes(previewStatus) &&
  previewTries < MOST_PREVIEW_TRIES;

export function suggestionStateOf({bookingId, expiresAt}, now) {
  if (bookingId) {
    return 'used';
  }
  return toMillis(now) < toMillis(expiresAt) ? 'open' : 'expired';
}
