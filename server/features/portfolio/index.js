import {routes} from './routes.js';

export const portfolio = {routes};
