import {and, eq} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {found} from '../../http/problems.js';

export const selectLockedDesigner = (tx, condition) =>
  tx
    .select({
      id: designerProfiles.userId,
      salonName: designerProfiles.salonName,
    })
    .from(designerProfiles)
    .where(and(eq(designerProfiles.userId, given('designerId')), condition))
    .for('no key update');

const lockRow = prepared(tx => selectLockedDesigner(tx));

// Every writer of a designer's diary, menu, works or rating takes this first.
// Without it, two runs of slots claimed in different orders can deadlock.
export const lockDesigner = async (tx, designerId) =>
  found(await lockRow(tx, {designerId}));
