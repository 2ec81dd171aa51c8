import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isAdult, isOldEnoughToJoin} from '@gyeol/domain/age';

for (const [age, hasReached, birthDate, birthday] of [
  [14, isOldEnoughToJoin, '2013-01-01', '2027-01-01'],
  [14, isOldEnoughToJoin, '2012-02-29', '2026-03-01'],
  [14, isOldEnoughToJoin, '2014-03-01', '2028-03-01'],
  [19, isAdult, '2008-12-31', '2027-12-31'],
]) {
  test(`born on ${birthDate}, one turns ${age} at 00:00 Korean time on ${birthday}`, () => {
    const midnight = Date.parse(`${birthday}T00:00:00+09:00`);
    assert.equal(hasReached(birthDate, midnight - 1), false);
    assert.equal(hasReached(birthDate, midnight), true);
  });
}
