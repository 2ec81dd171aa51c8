import {minutesOf} from '@gyeol/domain/booking';
import {dayOf} from '@gyeol/domain/korean-time';

const yearOf = instant => dayOf(instant).slice(0, 4);

// For a visit of an earlier year, the year says more than the weekday.
export const visitDayText = (format, startsAt, now) =>
  yearOf(startsAt) < yearOf(now) ? format.date(startsAt) : format.day(startsAt);

// Kept on one line: a "3 h" that lost its "30 min" would mislead.
export const lengthText = (format, services) =>
  format.duration(minutesOf(services)).replace(/ /g, '\u00A0');
