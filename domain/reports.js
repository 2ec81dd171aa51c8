import {choiceField, textField} from './fields.js';
import {HOUR} from './korean-time.js';

export const TARGET_NAMES = {
  consultation: {en: 'Question', ko: '상담 질문'},
  answer: {en: 'Answer', ko: '답변'},
  message: {en: 'Message', ko: '메시지'},
  review: {en: 'Review', ko: '리뷰'},
  reply: {en: 'Reply', ko: '답글'},
  work: {en: 'Work', ko: '작품'},
  designer: {en: 'Profile', ko: '프로필'},
};

export const TARGET_TYPES = Object.keys(TARGET_NAMES);
export const REPORTS_TO_HIDE = 3;
export const REVIEW_TIME = 24 * HOUR;

export const REPORT_FIELDS = {
  reason: choiceField(['spam', 'abuse', 'explicit', 'fraud', 'other']),
  note: textField({max: 500, multiline: true}),
};
