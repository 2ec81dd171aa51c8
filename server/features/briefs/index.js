import {maySeeRecordPhoto} from './brief.js';
import {routes} from './routes.js';

export const briefs = {routes, photoRules: {record: maySeeRecordPhoto}};
