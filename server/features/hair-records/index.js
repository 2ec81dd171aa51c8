import {announceDueVisits} from './due-visits.js';
import {routes} from './routes.js';

export const hairRecords = {routes, sweeps: [announceDueVisits]};
