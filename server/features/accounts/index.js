import {forgetExpired} from './forget-expired.js';
import {routes} from './routes.js';
import {closeSockets} from './sessions.js';

export const accounts = {
  routes,
  tasks: {closeSockets},
  sweeps: [forgetExpired],
};
