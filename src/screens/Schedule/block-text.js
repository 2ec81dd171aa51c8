import {MINUTE, before} from '@gyeol/domain/korean-time';
import {dotted} from '../../i18n/phrases.js';

export function blockText(format, {kind, startsAt, endsAt}) {
  if (kind !== 'day_off') {
    return dotted([format.day(startsAt), format.timeRange(startsAt, endsAt)]);
  }
  return [...new Set([startsAt, before(endsAt, MINUTE)].map(format.day))].join(
    ' – ',
  );
}
