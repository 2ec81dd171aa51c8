import {routes} from './routes.js';

export const designers = {routes};
