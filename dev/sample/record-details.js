import {bleachRoundsOf, colourOf, shapeOf} from './looks.js';

const SHADES = {
  copper: '7.43 + 8.34, 2 : 1',
  ombre: '5.0 at the root, 9.13 on the ends',
  'milk-tea': '9.13 + 9.0, 3 : 1',
  'ash-grey': '8.11 + 0.11, 10 : 1',
  'rose-pink': '9.26 + clear, 1 : 2',
  wine: '5.62 + 5.20, 2 : 1',
  blonde: '10.21 toner',
  'blue-black': '2.10 + 0.11, 8 : 1',
};

const ROD_SIZES = {
  'goddess-wave': 30,
  'c-curl-lob': 26,
  'centre-part-perm': 22,
  'wavy-bob': 20,
  'shadow-perm': 17,
  'hippie-perm': 13,
  'curly-short': 9,
};

const DETAILS = {
  cut: (random, look) => ({
    formula:
      look.style.genderFit === 'male'
        ? {lengthOff: 2, guard: random.pick([3, 6, 9])}
        : {lengthOff: random.integer(2, 8)},
    notes: 'Dry the roots first, against the parting.',
    nextVisitWeeks: look.style.genderFit === 'male' ? 4 : 8,
  }),
  perm: (random, look) => ({
    formula: {
      solution: 'Cysteamine, mild',
      rodSize: ROD_SIZES[shapeOf(look)],
      minutes: random.integer(10, 18),
    },
    productsUsed: 'Protein primer, curl cream',
    notes: 'No shampoo for two days. Twist as you dry, and use a wide comb.',
    nextVisitWeeks: 16,
  }),
  colour: (random, look) => ({
    formula: {
      shades: SHADES[colourOf(look)],
      developer: bleachRoundsOf(look) > 0 ? 3 : 6,
      minutes: random.pick([20, 25, 30]),
      bleachRounds: bleachRoundsOf(look),
    },
    productsUsed: 'Scalp barrier oil, acidic rinse',
    notes: 'Lukewarm water and a colour shampoo will slow the fading.',
    nextVisitWeeks: 8,
  }),
  care: () => ({
    formula: {treatment: 'Three-step moisture, with steam'},
    notes: 'Use a mask once a week, from the ears down.',
    nextVisitWeeks: 6,
  }),
};

// What a designer would write in the record of this look.
export function detailsOf(random, look) {
  const {category} = look.style;
  const {formula, ...details} = DETAILS[category](random, look);
  return {...details, formulas: {[category]: formula}};
}
