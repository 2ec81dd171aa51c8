import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isInKorea} from '@gyeol/domain/designers';
import {
  DISTRICTS,
  PROVINCES,
  REGIONS,
  regionName,
  regionOf,
} from '@gyeol/domain/regions';

const CODES = DISTRICTS.map(({code}) => code);

test('every region has a code of its own and lies in Korea, and every district in a province', () => {
  assert.equal(new Set(REGIONS.map(({code}) => code)).size, REGIONS.length);
  assert.ok(REGIONS.every(isInKorea));
  assert.deepEqual(
    PROVINCES.flatMap(({districtCodes}) => districtCodes).sort(),
    CODES,
  );
});

test('a region’s districts are one unbroken range of codes, as search assumes', () => {
  for (const {districtCodes} of REGIONS) {
    assert.deepEqual(
      CODES.filter(
        code => code >= districtCodes[0] && code <= districtCodes.at(-1),
      ),
      districtCodes,
    );
  }
});

test('a city holds exactly the wards that bear its name', () => {
  assert.equal(regionOf('41110').districtCodes.length, 4);
  for (const city of REGIONS.filter(({kind}) => kind === 'city')) {
    const wards = DISTRICTS.filter(({name}) =>
      name.ko.startsWith(`${city.name.ko} `),
    );
    assert.deepEqual(
      wards.map(({code}) => code),
      city.districtCodes,
    );
  }
});

test('full names tell all regions apart, in either language', () => {
  assert.equal(regionName('26110', 'en'), 'Jung-gu, Busan');
  assert.equal(regionName('11140', 'ko'), '서울 중구');
  for (const language of ['en', 'ko']) {
    assert.equal(
      new Set(REGIONS.map(({code}) => regionName(code, language))).size,
      REGIONS.length,
    );
  }
});
