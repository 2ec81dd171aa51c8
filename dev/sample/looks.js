import {LOOKS} from '../../server/catalogue/looks.js';
import {styles} from '../../server/db/schema/styles.js';

const BLEACH_ROUNDS = {
  'milk-tea': 1,
  ombre: 1,
  'ash-grey': 2,
  'rose-pink': 2,
  blonde: 3,
};

export const lookNamed = name => LOOKS.find(look => look.name === name);
export const shapeOf = look => look.style.styleTags[0];
export const colourOf = look => look.style.styleTags[1];
export const bleachRoundsOf = look => BLEACH_ROUNDS[colourOf(look)] ?? 0;
export const suitsGender = (look, gender) =>
  [gender, 'any'].includes(look.style.genderFit);
export const traitsOf = look =>
  Object.fromEntries(look.style.tags.map(tag => tag.split(':')));

// Each starter style's id, by its look's name.
export async function readStyleIds(db) {
  const rows = await db.select().from(styles);
  return Object.fromEntries(rows.map(({starterName, id}) => [starterName, id]));
}
