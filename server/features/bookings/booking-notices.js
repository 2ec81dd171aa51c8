import {namesOf} from '@gyeol/domain/booking';
import {notify} from '../notices/notify.js';

export const OTHER_SIDE = {customer: 'designer', designer: 'customer'};

// `step` lets the mail job see whether the booking has moved on since.
export const noticeOf = ({side, kind, booking}) => ({
  kind,
  userId: booking[`${side}Id`],
  actorId: booking[`${OTHER_SIDE[side]}Id`],
  subjectId: booking.id,
  details: {
    services: namesOf(booking.services),
    startsAt: booking.startsAt,
    respondBy: booking.respondBy,
    reason: booking.steps.at(-1).reason,
    step: booking.steps.length,
  },
});

export const tell = (tx, now, news) => notify(tx, now, noticeOf(news));
