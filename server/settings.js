// Reads the environment once. .env.example describes each setting.
import path from 'node:path';
import {z} from 'zod';

// Something that the operator must put right. It is printed without a stack.
export class SetupError extends Error {}

const KEY_BYTES = 32;
const MAKE_KEY = `openssl rand -base64 ${KEY_BYTES}`;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

// Random bytes hardly repeat; a typed or padded key does.
const isStrongKey = text =>
  /^[\w+/-]{43,}=*$/.test(text) &&
  new Set(text).size >= 12 &&
  new Set(Buffer.from(text, 'base64')).size >= 20;

const address = (isFit, advice) =>
  z.string().refine(text => URL.canParse(text) && isFit(new URL(text)), advice);

const webAddress = address(
  ({protocol, hostname}) =>
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK.includes(hostname)),
  'must be an https:// address (http:// only on this machine)',
);

const mailAddress = address(
  ({protocol, hostname, searchParams}) =>
    protocol === 'smtps:' ||
    (protocol === 'smtp:' &&
      (LOOPBACK.includes(hostname) ||
        searchParams.get('requireTLS') === 'true')),
  'must be smtps://…, or smtp://…?requireTLS=true (plain smtp:// only on this machine)',
);

const wholeNumber = (min, max) =>
  z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);

const allergyKeys = z
  .string()
  .transform(text => text.split(',').map(entry => entry.trim().split(':')))
  .refine(
    entries =>
      entries.every(
        ([id, key = '', extra]) =>
          /^[\w-]+$/.test(id) &&
          extra === undefined &&
          isStrongKey(key) &&
          Buffer.from(key, 'base64').length === KEY_BYTES,
      ) && new Set(entries.map(([id]) => id)).size === entries.length,
    `must be name:key pairs with distinct names, each key from ${MAKE_KEY}`,
  )
  .transform(entries =>
    entries.map(([id, key]) => ({id, key: Buffer.from(key, 'base64')})),
  );

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];

const ALWAYS = {
  DATABASE_URL: address(
    ({protocol}) => ['postgres:', 'postgresql:'].includes(protocol),
    'must be a postgres:// address',
  ),
  DATABASE_POOL_SIZE: wholeNumber(8, 500).default(16),
  PUBLIC_URL: webAddress.transform(text => text.replace(/\/+$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  PROXY_HOPS: wholeNumber(0, 10),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
  SECRET: z.string().refine(isStrongKey, `is too weak: use ${MAKE_KEY}`),
  ALLERGY_KEYS: allergyKeys,
  SMTP_URL: mailAddress,
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an email address'),
  OIDC_ISSUER: webAddress,
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
};

const DISK = {
  MEDIA_FOLDER: z.string().refine(path.isAbsolute, 'must be an absolute path'),
};

const S3 = {
  S3_ENDPOINT: webAddress,
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
};

const NO_DISK = {
  MEDIA_FOLDER: z
    .never('must be empty when the S3_ settings are used')
    .optional(),
};

const PREVIEW = {
  PREVIEW_URL: webAddress,
  PREVIEW_MODEL: z.string().optional(),
  PREVIEW_API_KEY: z.string().optional(),
};

function check(environment) {
  const given = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value.trim()])
      .filter(([, value]) => value !== ''),
  );
  const isUsed = group => Object.keys(group).some(name => name in given);
  const {data, error} = z
    .object({
      ...ALWAYS,
      ...(isUsed(S3) ? {...S3, ...NO_DISK} : DISK),
      ...(isUsed(PREVIEW) && PREVIEW),
    })
    .safeParse(given);
  if (error) {
    const faults = error.issues.map(
      ({path: [name], message}) =>
        `  ${name} ${name in given ? message : 'is missing'}`,
    );
    throw new SetupError(
      ['Fix these settings (see .env.example):', ...faults].join('\n'),
    );
  }
  return data;
}

export function readSettings(environment) {
  const env = check(environment);
  return {
    database: {url: env.DATABASE_URL, poolSize: env.DATABASE_POOL_SIZE},
    host: env.HOST,
    port: env.PORT,
    proxyHops: env.PROXY_HOPS,
    logLevel: env.LOG_LEVEL,
    secret: env.SECRET,
    allergyKeys: env.ALLERGY_KEYS,
    mail: {url: env.SMTP_URL, from: env.MAIL_FROM},
    identity: {
      issuer: env.OIDC_ISSUER,
      clientId: env.OIDC_CLIENT_ID,
      clientSecret: env.OIDC_CLIENT_SECRET,
      redirectUri: `${env.PUBLIC_URL}/auth/identity/return`,
    },
    mediaFolder: env.MEDIA_FOLDER,
    s3: env.S3_ENDPOINT && {
      endpoint: env.S3_ENDPOINT,
      region: env.S3_REGION,
      bucket: env.S3_BUCKET,
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    },
    preview: env.PREVIEW_URL && {
      url: env.PREVIEW_URL,
      model: env.PREVIEW_MODEL,
      apiKey: env.PREVIEW_API_KEY,
    },
  };
}
