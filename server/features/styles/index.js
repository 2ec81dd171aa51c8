import {routes} from './routes.js';
import {computeTrends} from './trends.js';
import {removeVideo} from './videos.js';

export const styles = {
  routes,
  slowTasks: {removeVideo},
  sweeps: [computeTrends],
};
