import {routes} from './routes.js';

export const support = {routes};
