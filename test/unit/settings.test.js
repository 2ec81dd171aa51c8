import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import dotenv from 'dotenv';
import {SERVER_SETTINGS} from '../../dev/settings.js';
import {readSettings} from '../../server/settings.js';

const key = seed => hash('sha256', seed, 'base64');

const COMPLETE = {
  DATABASE_URL: 'postgres://gyeol@db.example/gyeol',
  PUBLIC_URL: 'https://api.gyeol.example/',
  PROXY_HOPS: '1',
  SECRET: key('secret'),
  ALLERGY_KEYS: `new:${key('new')}, old:${key('old')}`,
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Gyeol <hello@gyeol.example>',
  OIDC_ISSUER: 'https://agency.example',
  OIDC_CLIENT_ID: 'gyeol',
  OIDC_CLIENT_SECRET: 'from the agency',
  MEDIA_FOLDER: '/var/lib/gyeol',
};

function refusalOf(env) {
  try {
    readSettings(env);
    return '';
  } catch (error) {
    return error.message;
  }
}

const namedFor = env => refusalOf(env).match(/(?<=^ {2})\w+/gm);

test('complete settings are read, with safe defaults for the rest', () => {
  const settings = readSettings(COMPLETE);
  assert.equal(settings.host, '127.0.0.1');
  assert.equal(
    settings.identity.redirectUri,
    'https://api.gyeol.example/auth/identity/return',
  );
  assert.deepEqual(
    settings.allergyKeys.map(({id}) => id),
    ['new', 'old'],
  );
  assert.deepEqual([settings.s3, settings.preview], [undefined, undefined]);
});

test('every missing setting is named at once, and .env.example fills in none', () => {
  const example = dotenv.parse(
    readFileSync(new URL('../../.env.example', import.meta.url)),
  );
  assert.deepEqual(Object.keys(example), Object.keys(COMPLETE));
  assert.deepEqual(namedFor(example), Object.keys(COMPLETE));
  assert.deepEqual(namedFor({}), Object.keys(COMPLETE));
});

test('a weak or malformed setting is named, and its value is not repeated', () => {
  for (const [name, value] of [
    ['SECRET', SERVER_SETTINGS.secret],
    ['SECRET', 'changeme'.repeat(8)],
    [
      'ALLERGY_KEYS',
      `dev:${SERVER_SETTINGS.allergyKeys[0].key.toString('base64')}`,
    ],
    ['ALLERGY_KEYS', key('nameless')],
    ['ALLERGY_KEYS', `same:${key('one')},same:${key('two')}`],
    ['PUBLIC_URL', 'http://api.gyeol.example'],
    ['OIDC_ISSUER', 'http://agency.example'],
    ['SMTP_URL', 'smtp://user:hunter2@mail.example'],
    ['DATABASE_URL', 'db.example'],
    ['PROXY_HOPS', 'yes'],
    ['PORT', '70000'],
    ['LOG_LEVEL', 'loud'],
    ['MEDIA_FOLDER', 'photos'],
  ]) {
    const env = {...COMPLETE, [name]: value};
    assert.deepEqual(namedFor(env), [name], value);
    assert.ok(!refusalOf(env).includes(value), value);
  }
});

test('half of an optional group names the other half', () => {
  assert.deepEqual(
    namedFor({...COMPLETE, S3_BUCKET: 'media', PREVIEW_MODEL: 'hair'}),
    [
      'S3_ENDPOINT',
      'S3_ACCESS_KEY_ID',
      'S3_SECRET_ACCESS_KEY',
      'MEDIA_FOLDER',
      'PREVIEW_URL',
    ],
  );
});
