import {expect} from '@playwright/test';

// A card's name is all of its text, so it is tapped by a part of that.
export const openCard = (phone, words) => phone.text(words).first().click();

export const isOn = (phone, name, checked = true) =>
  expect(phone.control(name)).toBeChecked({checked});

export const mailTo = ({mailbox}, {email}) =>
  mailbox.list(email).map(({subject}) => subject);

export async function tapEach(phone, ...names) {
  for (const name of names) {
    await phone.tap(name);
  }
}
