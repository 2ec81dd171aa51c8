import {readFile} from 'node:fs/promises';
import {HOUR, MINUTE} from '@gyeol/domain/korean-time';
import {picturePath} from '../../server/catalogue/looks.js';
import {answerQuestion} from '../../server/features/consultations/answer.js';
import {
  askQuestion,
  changeQuestion,
} from '../../server/features/consultations/ask.js';
import {generatePreview} from '../../server/features/consultations/preview.js';
import {sendMessage} from '../../server/features/consultations/send-message.js';
import {QUESTIONS} from './questions.js';

const TIME_TO_REPLY = 18 * MINUTE;

function suggestionOf({diaries, day}, designer, {service, price, inDays}) {
  const {id, durationMin} = designer.menu[service];
  const times = inDays.map(ahead =>
    diaries.anyFreeTime(designer, day(ahead), durationMin),
  );
  return {serviceId: id, price, times};
}

async function seedAnswer(
  stage,
  {id, customer, nextTurn},
  {by, text, preview, offer, messages = []},
) {
  const designer = stage.people[by];
  const ctx = {
    ...nextTurn(),
    preview: {generate: () => readFile(picturePath(preview))},
  };
  const {id: answerId} = await answerQuestion(ctx, designer, id, {
    text,
    withPreview: Boolean(preview),
    suggestion: offer && suggestionOf(stage, designer, offer),
  });
  if (preview) {
    await generatePreview(ctx, {answerId, attempt: 1});
  }
  for (const [turn, message] of messages.entries()) {
    const sender = turn % 2 === 0 ? customer : designer;
    await sendMessage(nextTurn(), sender, answerId, {text: message});
  }
}

async function seedQuestion(stage, styleIds, plan) {
  const {people, photos, ago} = stage;
  const {question, photo, reference, isPublic = false, answers = []} = plan;
  const customer = people[plan.who];
  let turns = 0;
  const nextTurn = () => ago(plan.hoursAgo * HOUR - turns++ * TIME_TO_REPLY);
  const {id} = await askQuestion(nextTurn(), customer, {
    question,
    isPublic,
    designerId: people[plan.to]?.id,
    ownPhotoIds: photo ? [await photos.upload(customer, photo)] : [],
    reference: reference && {styleId: styleIds[reference]},
  });
  for (const answer of answers) {
    await seedAnswer(stage, {id, customer, nextTurn}, answer);
  }
  if (plan.isClosed) {
    await changeQuestion(nextTurn(), customer, id, {status: 'closed'});
  }
  return id;
}

// Gives the ids of the Advice posts.
export async function seedConsultations(stage, styleIds) {
  const adviceIds = [];
  for (const plan of QUESTIONS) {
    const id = await seedQuestion(stage, styleIds, plan);
    if (plan.isPublic) {
      adviceIds.push(id);
    }
  }
  return adviceIds;
}
