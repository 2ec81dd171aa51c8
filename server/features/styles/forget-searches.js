import {sql} from 'drizzle-orm';
import {searchedTerms} from '../../db/schema/styles.js';

// Customers search for a designer by name, and the trends keep what they typed.
export async function forgetSearchesFor(tx, {role, displayName}) {
  if (role === 'designer') {
    await tx
      .delete(searchedTerms)
      .where(sql`strpos(lower(typed), lower(${displayName})) > 0`);
  }
}
