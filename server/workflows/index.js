import {accountRoutes} from './account-routes.js';
import {bookingRoutes} from './booking-routes.js';
import {mailFarewell, purgeAccounts} from './purge-accounts.js';

export const workflows = {
  routes: [...accountRoutes, ...bookingRoutes],
  slowTasks: {mailFarewell},
  sweeps: [purgeAccounts],
};
