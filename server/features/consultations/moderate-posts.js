import {eq} from 'drizzle-orm';
import {
  answers,
  consultations,
  messages,
} from '../../db/schema/consultations.js';
import {discardPhotosOf} from '../media/attach-photos.js';

// A removed post loses its pictures, as a removed review or work does.
const moderate = (table, withoutPictures) => async (tx, id, moderation) => {
  const isRemoved = moderation === 'removed';
  await tx
    .update(table)
    .set({moderation, ...(isRemoved && withoutPictures)})
    .where(eq(table.id, id));
  if (isRemoved) {
    await discardPhotosOf(tx, [id]);
  }
};

export const moderateQuestion = moderate(consultations, {
  ownPhotoIds: [],
  referencePhotoId: null,
});
export const moderateAnswer = moderate(answers, {
  previewPhotoId: null,
  previewStatus: 'none',
});
// It has no pictures, and its sender chose its id, which may be another thing's too.
export const moderateMessage = (tx, id, moderation) =>
  tx.update(messages).set({moderation}).where(eq(messages.id, id));
