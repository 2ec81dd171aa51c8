import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {LANGUAGES} from '@gyeol/domain/accounts';
import {readApiUrl} from '../../src/device/api-url.js';

const XCODE_PROJECT = 'ios/Gyeol.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Gyeol/Info.plist';
const NOT_FOR_RELEASE = [
  '',
  'https://',
  'http://127.0.0.1:4000',
  'gyeol.example',
];

const foundIn = (file, pattern) =>
  new Set(
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(([, text]) => text),
  );

test('only a debug app takes an address that is not https', () => {
  for (const address of [...NOT_FOR_RELEASE, undefined]) {
    assert.throws(
      () => readApiUrl(address, {isRelease: true}),
      /\.env\.release/,
    );
  }
  assert.equal(
    readApiUrl('https://gyeol.example/', {isRelease: true}),
    'https://gyeol.example',
  );
  assert.equal(
    readApiUrl('http://127.0.0.1:4000', {isRelease: false}),
    'http://127.0.0.1:4000',
  );
});

test('an iOS build stops without its own settings, and a release without https', t => {
  const root = mkdtempSync(join(tmpdir(), 'gyeol-settings-'));
  t.after(() => rmSync(root, {recursive: true}));
  const SRCROOT = join(root, 'ios');
  mkdirSync(SRCROOT);
  const set = (file, address) =>
    writeFileSync(join(root, file), `API_URL=${address}\n`);
  const builds = CONFIGURATION =>
    spawnSync('sh', ['ios/check-api-url.sh'], {
      env: {...process.env, SRCROOT, CONFIGURATION},
    }).status === 0;

  set('.env', 'https://gyeol.example');
  assert.equal(builds('Debug'), false);
  set('.env.debug', 'http://127.0.0.1:4000');
  assert.equal(builds('Debug'), true);
  assert.equal(builds('Release'), false);
  for (const address of NOT_FOR_RELEASE) {
    set('.env.release', address);
    assert.equal(builds('Release'), false, address);
  }
  set('.env.release', 'https://gyeol.example');
  assert.equal(builds('Release'), true);
});

test('both phone projects carry the version in package.json', () => {
  const version = foundIn('package.json', /"version": "(.+)"/g);
  assert.deepEqual(
    foundIn('android/app/build.gradle', /versionName "(.+)"/g),
    version,
  );
  assert.deepEqual(
    foundIn(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g),
    version,
  );
});

test('iOS copies and registers every font', () => {
  const fonts = new Set(
    readdirSync('assets/fonts').filter(name => name.endsWith('.otf')),
  );
  assert.deepEqual(foundIn(XCODE_PROJECT, /(\S+\.otf) in Resources/g), fonts);
  assert.deepEqual(foundIn(INFO_PLIST, /<string>(.+\.otf)</g), fonts);
});

test('iOS explains each permission in every language', () => {
  const permissions = /(NS\w+UsageDescription)/g;
  for (const language of LANGUAGES) {
    assert.deepEqual(
      foundIn(`ios/Gyeol/${language}.lproj/InfoPlist.strings`, permissions),
      foundIn(INFO_PLIST, permissions),
    );
  }
});
