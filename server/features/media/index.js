import {discardUnattachedUploads} from './attach-photos.js';
import {removeUnusedFiles} from './photo-files.js';
import {routes} from './routes.js';

export const media = {
  routes,
  slowTasks: {removeUnusedFiles},
  sweeps: [discardUnattachedUploads],
};
