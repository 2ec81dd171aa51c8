import {routes} from './routes.js';

export const hairProfiles = {routes};
