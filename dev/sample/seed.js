import {loadStarterStyles} from '../../server/features/styles/load-starter-styles.js';

export async function seedSampleData(ctx) {
  await loadStarterStyles(ctx);
}
