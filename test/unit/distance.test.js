import assert from 'node:assert/strict';
import {test} from 'node:test';
import {boxAround, kmBetween} from '@gyeol/domain/distance';
import fc from 'fast-check';

const SEOUL = {lat: 37.5665, lng: 126.978};

test('Seoul is 325 km from Busan, and none from itself', () => {
  assert.equal(
    Math.round(kmBetween(SEOUL, {lat: 35.1796, lng: 129.0756})),
    325,
  );
  assert.equal(kmBetween(SEOUL, SEOUL), 0);
});

test('no edge of the box around a position cuts its circle', () => {
  const between = (min, max) =>
    fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);
  fc.assert(
    fc.property(
      fc.record({lat: between(33, 39), lng: between(124, 132)}),
      between(0, 1),
      (centre, along) => {
        const {south, north, west, east} = boxAround(centre, 10);
        return [
          ...[south, north].map(lat => ({
            lat,
            lng: west + along * (east - west),
          })),
          ...[west, east].map(lng => ({
            lat: south + along * (north - south),
            lng,
          })),
        ].every(edge => kmBetween(centre, edge) > 10);
      },
    ),
    {seed: 10, numRuns: 500},
  );
});
