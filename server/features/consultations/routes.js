import {
  ANSWER,
  MESSAGE,
  MOST_OWN_PHOTOS,
  MOST_SUGGESTED_TIMES,
  QUESTION,
} from '@gyeol/domain/consultations';
import {PRICE} from '@gyeol/domain/designers';
import {z} from 'zod';
import {field, id, instant, setOf} from '../../http/inputs.js';
import {pageFields, pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {markThreadRead} from './activity.js';
import {answerQuestion} from './answer.js';
import {askQuestion, changeQuestion} from './ask.js';
import {
  CIRCLES,
  countUnreadThreads,
  listAdvice,
  listInbox,
  listOpen,
  readAdvice,
} from './lists.js';
import {requestPreview} from './preview.js';
import {readThread} from './read-thread.js';
import {sendMessage} from './send-message.js';
import {suggestBooking} from './suggestions.js';

const reference = z
  .strictObject({photoId: id, lookbookItemId: id, styleId: id})
  .partial()
  .refine(sources => Object.keys(sources).length === 1, {
    params: {code: 'too_many', max: 1},
  });

const suggestion = z.object({
  serviceId: id,
  price: field(PRICE),
  times: setOf(instant, {min: 1, max: MOST_SUGGESTED_TIMES}),
});

export const routes = [
  route('GET /consultations', {
    summary: 'The consultations that I am in, latest activity first',
    access: 'member',
    query: pageQuery,
    handle: (ctx, {user, query}) => listInbox(ctx, user, query),
  }),
  route('GET /consultations/unread', {
    summary: 'How many of my consultations are unread',
    access: 'member',
    handle: (ctx, {user}) => countUnreadThreads(ctx, user),
  }),
  route('GET /consultations/open', {
    summary: 'Questions open to all, my own area first',
    access: 'approvedDesigner',
    query: z.object(
      pageFields([z.int().min(0).lt(CIRCLES.length), instant, id]),
    ),
    handle: (ctx, {user, query}) => listOpen(ctx, user, query),
  }),
  route('POST /consultations', {
    summary:
      'Ask one designer, or all; sent again with the same id, it lands once',
    access: 'customer',
    limit: 'posts',
    body: z.object({
      id: id.optional(),
      question: field(QUESTION),
      ownPhotoIds: setOf(id, {max: MOST_OWN_PHOTOS}).default([]),
      reference: reference.nullish(),
      designerId: id.nullish(),
      isPublic: z.boolean().default(false),
    }),
    status: 201,
    handle: (ctx, {user, body}) => askQuestion(ctx, user, body),
  }),
  route('GET /consultations/:id', {
    summary: 'A thread, as far as I may see it',
    access: 'member',
    handle: (ctx, {user, params}) => readThread(ctx, user, params.id),
  }),
  route('POST /consultations/:id/read', {
    summary: 'Mark a thread read',
    access: 'member',
    status: 204,
    handle: (ctx, {user, params}) => markThreadRead(ctx, user, params.id),
  }),
  route('POST /consultations/:id/close', {
    summary: 'Close my consultation',
    access: 'customer',
    handle: (ctx, {user, params}) =>
      changeQuestion(ctx, user, params.id, {status: 'closed'}),
  }),
  route('PUT /consultations/:id/public', {
    summary: 'Let others read the question and answers, or stop that',
    access: 'customer',
    body: z.object({isPublic: z.boolean()}),
    handle: (ctx, {user, params, body}) =>
      changeQuestion(ctx, user, params.id, body),
  }),
  route('POST /consultations/:id/answers', {
    summary: 'Answer, with an optional preview and booking suggestion',
    access: 'approvedDesigner',
    body: z.object({
      text: field(ANSWER),
      suggestion: suggestion.nullish(),
      withPreview: z.boolean().default(false),
    }),
    status: 201,
    handle: (ctx, {user, params, body}) =>
      answerQuestion(ctx, user, params.id, body),
  }),
  route('POST /answers/:id/messages', {
    summary: 'Follow up on an answer',
    access: 'member',
    body: z.object({id: id.optional(), text: field(MESSAGE)}),
    status: 201,
    handle: (ctx, {user, params, body}) =>
      sendMessage(ctx, user, params.id, body),
  }),
  route('POST /answers/:id/preview', {
    summary: 'Start or retry my answer’s preview, three times at most',
    access: 'approvedDesigner',
    status: 202,
    handle: (ctx, {user, params}) => requestPreview(ctx, user, params.id),
  }),
  route('POST /answers/:id/suggestions', {
    summary: 'Suggest a booking',
    access: 'approvedDesigner',
    body: suggestion,
    status: 201,
    handle: (ctx, {user, params, body}) =>
      suggestBooking(ctx, user, params.id, body),
  }),
  route('GET /advice', {
    summary: 'Consultations that their askers let others read',
    access: 'member',
    query: pageQuery,
    handle: (ctx, {query}) => listAdvice(ctx, query),
  }),
  route('GET /advice/:id', {
    summary: 'One such question and its answers',
    access: 'member',
    handle: (ctx, {params}) => readAdvice(ctx, params.id),
  }),
];
