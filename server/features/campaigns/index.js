import {routes} from './routes.js';

export const campaigns = {routes};
