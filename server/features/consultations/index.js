import {photoRules} from './photo-rules.js';
import {failStalledPreviews, generatePreview} from './preview.js';
import {sweepReferences} from './references.js';
import {routes} from './routes.js';
import {IN_THE_THREAD, enterAs} from './standing.js';

export const consultations = {
  routes,
  photoRules,
  rooms: {
    consultation: ({db}, user, id) => enterAs(IN_THE_THREAD, db, user, id),
  },
  longTasks: {generatePreview},
  sweeps: [failStalledPreviews, sweepReferences],
};
