import {eq} from 'drizzle-orm';
import {
  answers,
  consultations,
  messages,
} from '../../db/schema/consultations.js';

const moderate = table => (tx, id, moderation) =>
  tx.update(table).set({moderation}).where(eq(table.id, id));

export const moderateQuestion = moderate(consultations);
export const moderateAnswer = moderate(answers);
export const moderateMessage = moderate(messages);
