import {minutesOf} from '@gyeol/domain/booking';
import {endOfVisit} from '@gyeol/domain/free-time';
import {dotted} from '../../i18n/phrases.js';

export const spanText = (format, startsAt, services) =>
  dotted([
    format.day(startsAt),
    format.timeRange(startsAt, endOfVisit(startsAt, minutesOf(services))),
  ]);
