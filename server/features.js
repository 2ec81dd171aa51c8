import {accounts} from './features/accounts/index.js';
import {audit} from './features/audit/index.js';
import {bookings} from './features/bookings/index.js';
import {briefs} from './features/briefs/index.js';
import {campaigns} from './features/campaigns/index.js';
import {consultations} from './features/consultations/index.js';
import {designers} from './features/designers/index.js';
import {hairProfiles} from './features/hair-profiles/index.js';
import {hairRecords} from './features/hair-records/index.js';
import {matching} from './features/matching/index.js';
import {media} from './features/media/index.js';
import {moderation} from './features/moderation/index.js';
import {notices} from './features/notices/index.js';
import {portfolio} from './features/portfolio/index.js';
import {reviews} from './features/reviews/index.js';
import {saved} from './features/saved/index.js';
import {schedule} from './features/schedule/index.js';
import {styles} from './features/styles/index.js';
import {support} from './features/support/index.js';
import {workflows} from './workflows/index.js';

// A feature imports only those above it. Each may bring routes, tasks,
// slowTasks, longTasks, sweeps, socket rooms, photoRules and noticeMail.
export const FEATURES = [
  accounts,
  media,
  notices,
  audit,
  designers,
  schedule,
  bookings,
  matching,
  reviews,
  portfolio,
  hairProfiles,
  hairRecords,
  briefs,
  styles,
  saved,
  consultations,
  moderation,
  support,
  campaigns,
  workflows,
];
