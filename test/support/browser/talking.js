// A card's name is all of its text, so it is tapped by a part of that.
export const openCard = (phone, words) => phone.text(words).first().click();

export async function speaking(language, comingPerson) {
  const person = await comingPerson;
  await person.patch('/me', {language});
  return person;
}
