// Short ways to ask what a person finds in the app or her mailbox.
import {createClient} from './client.js';
import {emailedCode} from './emailed-code.js';

export const itemsAt = async (person, path) => (await person.get(path)).items;

export const idsAt = async (person, path) =>
  (await itemsAt(person, path)).map(({id}) => id);

export const isListedAt = async (person, path, {id}) =>
  (await idsAt(person, path)).includes(id);

export const noticeKindsOf = async person =>
  (await itemsAt(person, '/notices')).map(({kind}) => kind);

export async function mailSubjectsOf(world, {email}) {
  await world.settle();
  return world.mailbox.list(email).map(({subject}) => subject);
}

export async function signInAgain(world, {email}) {
  const code = await emailedCode(world, email);
  const {token, user} = await world.stranger.post('/auth/verify', {
    email,
    code,
  });
  return {...user, token, ...createClient(world.url, token)};
}
