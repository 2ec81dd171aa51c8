import {rm} from 'node:fs/promises';
import pg from 'pg';
import {Advice} from '../advice.js';
import {databaseNameOf, mediaFolderOf} from '../settings.js';

export const withName = (url, name) =>
  Object.assign(new URL(url), {pathname: name}).href;

const quotedNameOf = url => pg.escapeIdentifier(databaseNameOf(url));

async function askServer(url, ...query) {
  const client = new pg.Client({
    connectionString: withName(url, 'postgres'),
    connectionTimeoutMillis: 4000,
  });
  try {
    await client.connect();
    return await client.query(...query);
  } catch (error) {
    throw new Advice(
      `Can’t use PostgreSQL at ${new URL(url).host} (${error.message || error.code}). Start it, or set DATABASE_URL to a server where you may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url, {copyOf} = {}) {
  const {rowCount} = await askServer(
    url,
    'select from pg_database where datname = $1',
    [databaseNameOf(url)],
  );
  if (rowCount === 0) {
    const source = copyOf ? quotedNameOf(copyOf) : "template0 encoding 'UTF8'";
    await askServer(
      url,
      `create database ${quotedNameOf(url)} template ${source}`,
    );
  }
}

export async function dropDatabase(url) {
  await askServer(
    url,
    `drop database if exists ${quotedNameOf(url)} with (force)`,
  );
  await rm(mediaFolderOf(url), {recursive: true, force: true});
}
