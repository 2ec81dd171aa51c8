import {routes} from './routes.js';

export const reviews = {routes};
