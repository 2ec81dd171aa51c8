import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withoutName, withoutNamesOf} from '@gyeol/domain/names';

for (const [name, text, expected] of [
  ['민지', '김민지님은 민지 씨', '김…님은 … 씨'],
  ['An', 'Hi AN, another plan?', 'Hi …, another plan?'],
  ['수', '수님, 수분이 필요해요', '…님, 수분이 필요해요'],
  ['J. (Jo)', 'Thanks J. (Jo)! Jx Jo', 'Thanks …! Jx Jo'],
]) {
  test(`“${text}” without the name ${name} is “${expected}”`, () => {
    assert.equal(withoutName(text, name), expected);
  });
}

test('a legal name goes whole, also when it holds the display name', () => {
  const person = {legalName: '김민지', displayName: '민지'};
  assert.equal(withoutNamesOf(person, '김민지님은 민지 씨'), '…님은 … 씨');
});
