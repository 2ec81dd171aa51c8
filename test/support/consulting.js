import {randomUUID} from 'node:crypto';
import {createFakePreview} from '../../dev/server/fake-preview.js';

export const QUESTION = 'Would a perm suit my fine hair?';

export function instantPreview() {
  const preview = createFakePreview();
  preview.settings.delay = 0;
  return preview;
}

export const ask = (customer, draft) =>
  customer.post('/consultations', {question: QUESTION, ...draft});

export const askWithPhotos = async (customer, draft) =>
  ask(customer, {
    ownPhotoIds: [(await customer.upload()).id],
    reference: {photoId: (await customer.upload()).id},
    ...draft,
  });

export async function askAboutWork(customer, work) {
  const item = await customer.put(`/lookbook/${randomUUID()}`, {
    portfolioItemId: work.id,
  });
  return ask(customer, {reference: {lookbookItemId: item.id}});
}

export const answer = (designer, {id}, draft) =>
  designer.post(`/consultations/${id}/answers`, {
    text: 'A soft one would.',
    ...draft,
  });

export const say = (person, {id}, text, more) =>
  person.post(`/answers/${id}/messages`, {text, ...more});

export const threadOf = (person, {id}) => person.get(`/consultations/${id}`);

export const firstAnswerOf = async (person, question) =>
  (await threadOf(person, question)).answers[0];

// A new customer's open question, answered by a new designer.
export async function startExchange(
  {make},
  {asking = ask, draft, answerDraft} = {},
) {
  const [customer, designer] = await Promise.all([
    make.customer(),
    make.designer(),
  ]);
  const question = await asking(customer, draft);
  const reply = await answer(designer, question, answerDraft);
  return {customer, designer, question, reply};
}
