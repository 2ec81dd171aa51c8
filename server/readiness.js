// What would otherwise first show as some person's failed request.
import {randomUUID} from 'node:crypto';
import {isMigrated} from './db/migrate.js';
import {allergyNotes} from './db/schema/hair-profiles.js';
import {SetupError} from './settings.js';

async function checkAllergyKeys({db, settings}) {
  const used = await db
    .selectDistinct({id: allergyNotes.keyId})
    .from(allergyNotes);
  const lacking = used
    .map(({id}) => id)
    .filter(id => !settings.allergyKeys.some(key => key.id === id));
  if (lacking.length > 0) {
    throw new SetupError(
      `ALLERGY_KEYS lacks keys that still seal notes: ${lacking.join(', ')}`,
    );
  }
}

// Under another encoding, the keyword index would cut Korean into bytes and miss it.
async function checkEncoding({db}) {
  const {rows} = await db.execute('show server_encoding');
  if (rows[0].server_encoding !== 'UTF8') {
    throw new SetupError('DATABASE_URL must name a UTF-8 database');
  }
}

async function checkFiles({files, settings}) {
  const key = `start-up-${randomUUID()}`;
  try {
    await files.put(key, Buffer.from(key));
    await files.remove(key);
  } catch (error) {
    throw new SetupError(
      `${settings.s3 ? 'S3_BUCKET' : 'MEDIA_FOLDER'} can’t be written to: ${error.message || error.code}`,
    );
  }
}

export async function checkReadiness(resources) {
  await checkEncoding(resources);
  if (!(await isMigrated(resources.db))) {
    throw new SetupError(
      'The database is behind this release. Run: npm run operate --workspace server -- migrate',
    );
  }
  await checkAllergyKeys(resources);
  await checkFiles(resources);
}
