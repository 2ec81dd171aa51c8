import {and, eq, ne} from 'drizzle-orm';
import {preparedQuery} from '../../db/prepared.js';
import {allergyNotes} from '../../db/schema/hair-profiles.js';
import {invalid} from '../../http/problems.js';
import {seal, unseal} from './allergy-cipher.js';

const readNote = preparedQuery((db, userId) =>
  db.select().from(allergyNotes).where(eq(allergyNotes.userId, userId)),
);

// A missing note is null: "not given", which is not the same as "none".
export async function readAllergies({db, settings}, userId) {
  const [row] = await readNote(db, userId);
  return {
    text: row ? unseal(settings.allergyKeys, row) : null,
    updatedAt: row?.updatedAt ?? null,
  };
}

// Saving a blank note deletes it, and the consent with it.
export async function saveAllergies(ctx, {id: userId}, {text, consent}) {
  const {db, clock, settings} = ctx;
  if (text === '') {
    await db.delete(allergyNotes).where(eq(allergyNotes.userId, userId));
  } else if (consent) {
    const note = {
      ...seal(settings.allergyKeys, userId, text),
      updatedAt: clock.now(),
    };
    await db
      .insert(allergyNotes)
      .values({...note, userId, consentedAt: note.updatedAt})
      .onConflictDoUpdate({target: allergyNotes.userId, set: note});
  } else {
    throw invalid('consent', 'consent_needed');
  }
  return readAllergies(ctx, userId);
}

// Moves every note to the current key, so that the older keys can be dropped.
export async function resealAllergies({db, settings: {allergyKeys}}) {
  const stale = await db
    .select()
    .from(allergyNotes)
    .where(ne(allergyNotes.keyId, allergyKeys[0].id));
  for (const row of stale) {
    await db
      .update(allergyNotes)
      .set(seal(allergyKeys, row.userId, unseal(allergyKeys, row)))
      .where(
        and(
          eq(allergyNotes.userId, row.userId),
          eq(allergyNotes.text, row.text),
        ),
      );
  }
  return stale.length;
}
