import {mailNotice, pushNotice} from './deliver.js';
import {routes} from './routes.js';

export const notices = {routes, tasks: {pushNotice}, slowTasks: {mailNotice}};
