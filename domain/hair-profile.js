import {textField} from './fields.js';
import {SERVICE_TYPES} from './hair.js';
import {HOUR, dayOf, daysBetween, toMillis} from './korean-time.js';

export const TREATMENT_TYPES = [...SERVICE_TYPES, 'bleach'];
// "gyeol" marks the entries that completed visits add.
export const OWN_TREATMENT_PLACES = ['home', 'elsewhere'];
export const MOST_OWN_TREATMENTS = 200;

export const TREATMENT_NOTE = textField({max: 100});
export const ALLERGY_NOTE = textField({max: 500, multiline: true});

const READING_GRACE = 24 * HOUR;

// Why the booking's designer may not read her hair profile now, or null.
export function sharingRefusalOf({status, profileShared, endsAt}, now) {
  if (status !== 'confirmed') {
    return status === 'pending' ? 'booking_not_confirmed' : 'sharing_ended';
  }
  if (toMillis(now) >= toMillis(endsAt) + READING_GRACE) {
    return 'sharing_ended';
  }
  return profileShared ? null : 'profile_not_shared';
}

export function lastDates(treatments) {
  const latest = {};
  for (const {type, date} of treatments) {
    if (date > (latest[type] ?? '')) {
      latest[type] = date;
    }
  }
  return latest;
}

// Bleached hair stays fragile until it has grown out, so it matters for longest.
const DAYS_IT_MATTERS = {bleach: 730, perm: 365, colour: 365};

export function recentChemicalWork(treatments, now) {
  const latest = lastDates(treatments);
  return Object.entries(DAYS_IT_MATTERS)
    .filter(
      ([type, days]) =>
        latest[type] && daysBetween(latest[type], dayOf(now)) <= days,
    )
    .map(([type]) => ({type, date: latest[type]}));
}
