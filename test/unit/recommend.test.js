import assert from 'node:assert/strict';
import {test} from 'node:test';
import {rankerOf} from '@gyeol/domain/recommend';

const HER = {
  gender: 'female',
  length: 'medium',
  thickness: 'fine',
  volume: 'low',
  curl: 'wavy',
};
const ALL_HERS = 'length:medium thickness:fine volume:low curl:wavy';

const style = (genderFit, tags, trendScore) => ({
  genderFit,
  tags: tags.split(' '),
  trendScore,
});

// Each is scored beside a style whose trend, 80, is the highest.
const WORKED_CASES = [
  ['her gender', HER, style('female', '', 0), 2],
  ['any gender', HER, style('any', '', 0), 2],
  ['another gender', HER, style('male', '', 0), 0],
  ['one of her traits', HER, style('male', 'curl:wavy curl:curly', 0), 1],
  [
    'a medium thickness for her medium length',
    HER,
    style('male', 'thickness:medium', 0),
    0,
  ],
  ['a quarter of the top trend', HER, style('male', '', 20), 0.25],
  [
    'her gender, two traits and half the trend',
    HER,
    style('female', 'volume:low curl:wavy length:long', 40),
    4.5,
  ],
  ['everything', HER, style('any', ALL_HERS, 80), 7],
  [
    'any gender, when hers is not given',
    {gender: 'unspecified'},
    style('any', ALL_HERS, 0),
    2,
  ],
  [
    'one gender, when hers is not given',
    {gender: 'unspecified'},
    style('female', '', 0),
    0,
  ],
  ['no profile and half the trend', null, style('any', ALL_HERS, 40), 0.5],
];

for (const [name, profile, subject, score] of WORKED_CASES) {
  test(`the score is ${score} for ${name}`, () => {
    const ranked = rankerOf([subject, style('male', '', 80)])(profile);
    assert.equal(ranked.find(entry => entry.style === subject).score, score);
  });
}

test('with no trend at all, equal styles keep their order', () => {
  const styles = [
    style('male', '', 0),
    style('any', '', 0),
    style('female', '', 0),
  ];
  assert.deepEqual(
    rankerOf(styles)(HER).map(entry => [entry.style.genderFit, entry.score]),
    [
      ['any', 2],
      ['female', 2],
      ['male', 0],
    ],
  );
});
