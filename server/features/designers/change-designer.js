import {eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {refreshListing} from './listing.js';
import {lockDesigner} from './lock-designer.js';

// Runs a change under the designer's lock, and brings her search row up to date.
export const changeDesigner = (db, designerId, change) =>
  inTransaction(db, async tx => {
    await lockDesigner(tx, designerId);
    const result = await change(tx);
    await refreshListing(tx, designerId);
    return result;
  });

export const setProfile = (tx, designerId, changes) =>
  tx
    .update(designerProfiles)
    .set(changes)
    .where(eq(designerProfiles.userId, designerId));
