import {routes} from './routes.js';

export const matching = {routes};
