import {GUIDELINES} from './guidelines.js';
import {PRIVACY_NOTICE} from './privacy-notice.js';
import {REVIEW_RULES} from './review-rules.js';

export const LEGAL_PAGES = {
  guidelines: GUIDELINES,
  reviews: REVIEW_RULES,
  privacy: PRIVACY_NOTICE,
};
