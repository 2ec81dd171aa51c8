import {fileURLToPath} from 'node:url';
import dotenv from 'dotenv';

dotenv.config({quiet: true});

const {env} = process;

export const DATABASE_URL =
  env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/gyeol_dev';
export const API_PORT = Number(env.PORT || 4000);
export const WEB_PORT = Number(env.WEB_PORT || 5173);

export const databaseNameOf = url =>
  decodeURIComponent(new URL(url).pathname.slice(1));

export const mediaFolderOf = url =>
  fileURLToPath(
    new URL(
      `.data/${databaseNameOf(url).replace(/\W/g, '_')}`,
      import.meta.url,
    ),
  );

export const SERVER_SETTINGS = {
  secret: 'a secret for development only',
  allergyKeys: [{id: 'dev', key: Buffer.alloc(32, 'development')}],
  proxyHops: 0,
};
