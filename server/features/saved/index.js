import {routes} from './routes.js';

export const saved = {routes};
