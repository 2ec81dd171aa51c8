import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HAIR_TAGS, STYLE_FIELDS} from '@gyeol/domain/styles';
import {LOOKS} from '../../server/catalogue/looks.js';

test('there are 48 differently titled looks, 12 of them with a video', () => {
  for (const title of ['title', 'titleKo']) {
    assert.equal(new Set(LOOKS.map(({style}) => style[title])).size, 48);
  }
  assert.equal(LOOKS.filter(({hasVideo}) => hasVideo).length, 12);
});

test('every look is in both languages and passes the moderator’s form', () => {
  for (const {style} of LOOKS) {
    for (const [name, rule] of Object.entries(STYLE_FIELDS)) {
      assert.deepEqual(rule.read(style[name]), {value: style[name]});
    }
    assert.deepEqual(
      style.tags.filter(tag => !HAIR_TAGS.includes(tag)),
      [],
    );
    assert.doesNotMatch(style.title + style.description, /[가-힣]|undefined/);
    assert.doesNotMatch(style.titleKo + style.descriptionKo, /[a-z]{3}/);
  }
});
