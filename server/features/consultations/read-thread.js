import {canStartAt} from '@gyeol/domain/free-time';
import {withPhotoUrl} from '@gyeol/domain/photos';
import {and, eq, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {given, prepared} from '../../db/prepared.js';
import {answers} from '../../db/schema/consultations.js';
import {isVisibleDesignerId} from '../../db/visibility.js';
import {signedPhotoUrl} from '../media/signed-links.js';
import {readDiaries} from '../schedule/diary.js';
import {
  IN_THE_THREAD,
  enterAs,
  seesOwnPhotos,
  seesReference,
} from './standing.js';
import {daysSpanning, suggestionJson} from './suggestions.js';

const readAnswers = prepared((db, {isCustomer}) =>
  db
    .select({
      ...pick(
        answers,
        'id consultationId designerId text moderation createdAt',
      ),
      ...pick(answers, 'previewPhotoId previewStatus previewTries'),
      designer: sql`(
        select json_build_object('displayName', display_name, 'photoId', photo_id, 'salonName', salon_name,
          'ratingAvg', rating_avg, 'reviewCount', review_count)
        from designer_profiles join users on users.id = user_id
        where user_id = answers.designer_id and deletion_requested_at is null)`,
      isBookable: isVisibleDesignerId(sql`answers.designer_id`),
      messages: sql`(
        select coalesce(json_agg(json_build_object('id', id, 'senderId', sender_id, 'text', text,
          'moderation', moderation, 'createdAt', created_at) order by created_at, id), '[]')
        from messages where answer_id = answers.id)`,
      suggestions: sql`(
        select coalesce(json_agg(${suggestionJson} order by created_at), '[]')
        from booking_suggestions where answer_id = answers.id)`,
    })
    .from(answers)
    .where(
      and(
        eq(answers.consultationId, given('consultationId')),
        isCustomer ? undefined : eq(answers.designerId, given('userId')),
      ),
    )
    .orderBy(answers.createdAt),
);

async function readSuggestedDiaries(db, rows) {
  const suggesting = rows.filter(({suggestions}) => suggestions.length > 0);
  const times = suggesting.flatMap(({suggestions}) =>
    suggestions.flatMap(suggestion => suggestion.times),
  );
  return (
    times.length > 0 &&
    readDiaries(
      db,
      suggesting.map(({designerId}) => designerId),
      daysSpanning(times),
    )
  );
}

const presentSuggestion = (suggestion, {isBookable, diary}, now) => ({
  ...suggestion,
  times: suggestion.times.map(time => ({
    startsAt: new Date(time),
    isFree:
      isBookable &&
      suggestion.service.isOffered &&
      canStartAt(diary, time, suggestion.service.durationMin, now),
  })),
});

// Something hidden keeps its place in the thread and loses its content.
const withoutHiddenText = post =>
  post.moderation === 'visible' ? post : {...post, text: null};

function presentAnswer(
  ctx,
  {previewPhotoId, designer, isBookable, ...answer},
  diaries,
) {
  const isShown = answer.moderation === 'visible';
  return {
    ...withoutHiddenText(answer),
    designer: designer && withPhotoUrl(designer),
    previewImageUrl: isShown ? signedPhotoUrl(ctx, previewPhotoId) : null,
    messages: answer.messages.map(withoutHiddenText),
    suggestions: isShown
      ? answer.suggestions.map(suggestion =>
          presentSuggestion(
            suggestion,
            {isBookable, diary: diaries.get(answer.designerId)},
            ctx.clock.now(),
          ),
        )
      : [],
  };
}

export async function readThread(ctx, user, consultationId) {
  const view = await enterAs(
    [...IN_THE_THREAD, 'browsing'],
    ctx.db,
    user,
    consultationId,
  );
  const {ownPhotoIds, referencePhotoId, ...consultation} = view.consultation;
  const rows = await readAnswers(
    ctx.db,
    {consultationId, userId: user.id},
    {isCustomer: view.standing === 'customer'},
  );
  const diaries = await readSuggestedDiaries(ctx.db, rows);
  return {
    ...consultation,
    isByAdult: undefined,
    standing: view.standing,
    ownPhotoCount: ownPhotoIds.length,
    ownPhotoUrls: seesOwnPhotos(view)
      ? ownPhotoIds.map(id => signedPhotoUrl(ctx, id))
      : [],
    hasReference: referencePhotoId !== null,
    referencePhotoUrl: seesReference(view)
      ? signedPhotoUrl(ctx, referencePhotoId)
      : null,
    arePreviewsAvailable: Boolean(ctx.preview),
    answers: rows.map(row => presentAnswer(ctx, row, diaries)),
  };
}
