import {eq} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {found} from '../../http/problems.js';

const lockRow = prepared(tx =>
  tx
    .select({
      id: designerProfiles.userId,
      salonName: designerProfiles.salonName,
    })
    .from(designerProfiles)
    .where(eq(designerProfiles.userId, given('designerId')))
    .for('no key update'),
);

// Every writer of a designer's diary, menu, works or rating takes this first.
// Without it, two runs of slots claimed in different orders can deadlock.
export const lockDesigner = async (tx, designerId) =>
  found(await lockRow(tx, {designerId}));
