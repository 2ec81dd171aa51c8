import {warnOfDueReports} from './queue.js';
import {routes} from './routes.js';

export const moderation = {
  routes,
  photoRules: {licence: (ctx, user) => user.role === 'admin'},
  sweeps: [warnOfDueReports],
};
