import {noticeMail} from './booking-mail.js';
import {lapseRequests, sendReminders} from './jobs.js';
import {routes} from './routes.js';

export const bookings = {
  routes,
  noticeMail,
  sweeps: [lapseRequests, sendReminders],
};
