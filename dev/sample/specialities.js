import {LOOKS} from '../../server/catalogue/looks.js';

// The patterns match "category genderFit look-name". A portfolio leads with
// the looks that she is known for, and `basics` are on her menu regardless.
export const SPECIALITIES = {
  waves: {
    knownFor: /^perm female/,
    also: /^(cut|colour) female/,
    basics: ['cut', 'roots', 'colour', 'moistureCare'],
  },
  perms: {knownFor: /^perm/, also: /^cut/, basics: ['cut', 'moistureCare']},
  layers: {
    knownFor: /hush|layered|hime/,
    also: /^perm female/,
    basics: ['cut', 'roots'],
  },
  bobs: {
    knownFor: /bob|tassel|pixie/,
    also: /c-curl/,
    basics: ['cut', 'roots'],
  },
  colour: {
    knownFor: /^colour female/,
    also: /^(cut|care) female.*brown/,
    basics: ['cut', 'roots', 'moistureCare'],
  },
  vivid: {
    knownFor: /^colour.*(pink|grey|blonde|tea|wine|ombre)/,
    also: /^(perm|care).*(copper|tea)/,
    basics: ['cut', 'roots', 'moistureCare'],
  },
  barber: {
    knownFor: /^(cut|perm) male/,
    also: /^(colour|care) male/,
    basics: ['mensCut', 'downPerm', 'scalpCare'],
  },
  curls: {
    knownFor: /hippie|curly|wavy/,
    also: /shadow|goddess/,
    basics: ['cut', 'moistureCare'],
  },
  care: {
    knownFor: /^care (female|any)/,
    also: /^cut female/,
    basics: ['cut', 'scalpCare'],
  },
};

const looksMatching = pattern =>
  LOOKS.filter(({name, style}) =>
    pattern.test(`${style.category} ${style.genderFit} ${name}`),
  );

export function chooseLooks(random, {knownFor, also}) {
  const some = (pattern, fewest, most) =>
    random
      .shuffle(looksMatching(pattern))
      .slice(0, random.integer(fewest, most));
  return [...some(knownFor, 5, 9), ...some(also, 2, 5)];
}
