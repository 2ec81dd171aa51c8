import {FORMATS} from '../format.js';
import {BOOKING_NOTICES} from './bookings.js';
import {CONSULTATION_NOTICES} from './consultations.js';
import {RECORD_NOTICES} from './records.js';
import {TRUST_NOTICES} from './trust.js';

// What Settings can switch off. Notices about the account itself always go.
export const MUTABLE_TOPICS = [
  'bookings',
  'reminders',
  'consultations',
  'reviews',
  'records',
];

// Each kind has a topic, what its subject is, and [title, body] in each language.
export const NOTICES = {
  ...BOOKING_NOTICES,
  ...RECORD_NOTICES,
  ...CONSULTATION_NOTICES,
  ...TRUST_NOTICES,
};

export function wordNotice({kind, actorName, details}, language) {
  const [title, body] = NOTICES[kind][language](
    {...details, who: actorName},
    FORMATS[language],
  );
  return {title, body: details.reason ? `${body}\n“${details.reason}”` : body};
}
