import {dayOf} from './korean-time.js';

const MINIMUM_AGE = 14;
const ADULT_AGE = 19;

// Comparing "MM-DD" as text ages a 29 February birth on 1 March in common years.
function ageAt(birthDate, now) {
  const today = dayOf(now);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) >= birthDate.slice(5) ? years : years - 1;
}

export const isOldEnoughToJoin = (birthDate, now) =>
  ageAt(birthDate, now) >= MINIMUM_AGE;

export const isAdult = (birthDate, now) => ageAt(birthDate, now) >= ADULT_AGE;
