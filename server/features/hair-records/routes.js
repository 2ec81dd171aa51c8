import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {
  FORMULA_FIELDS,
  MOST_RECORD_PHOTOS,
  OUTCOMES,
  OWN_NOTE,
  RECORD_FIELDS,
} from '@gyeol/domain/hair-records';
import {z} from 'zod';
import {field, fields, flag, id, setOf} from '../../http/inputs.js';
import {pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {workDraft} from '../portfolio/inputs.js';
import {addDetails} from './add-details.js';
import {readNextVisit} from './next-visit.js';
import {annotateRecord, deleteRecord} from './own-record.js';
import {answerPublication, askToPublish} from './publish.js';
import {listRecords, readRecord} from './read-records.js';

const photoIds = setOf(id, {max: MOST_RECORD_PHOTOS});

const formulas = z.object(
  Object.fromEntries(
    SERVICE_TYPES.map(type => [
      type,
      z.object(fields(FORMULA_FIELDS[type])).optional(),
    ]),
  ),
);

export const routes = [
  route('GET /hair-records', {
    summary: 'My Hair History, newest first',
    access: 'customer',
    query: pageQuery.extend({type: z.enum(SERVICE_TYPES).optional()}),
    handle: (ctx, {user, query}) => listRecords(ctx, user, query),
  }),
  route('GET /me/next-visit', {
    summary: 'My next appointment or, without one, the visit that falls due',
    access: 'customer',
    handle: (ctx, {user}) => readNextVisit(ctx, user),
  }),
  route('GET /hair-records/:id', {
    summary: 'A record, for its customer or its designer',
    access: 'member',
    handle: (ctx, {user, params}) => readRecord(ctx, user, params.id),
  }),
  route('PUT /hair-records/:id/details', {
    summary: 'Add the designer’s details, for 7 days',
    access: 'designer',
    body: z.object({
      ...fields(RECORD_FIELDS),
      formulas: formulas.default({}),
      photoIds: photoIds.default([]),
      beforePhotoId: id.nullable().default(null),
      nextVisitWeeks: z.int().min(1).max(52).nullable().default(null),
    }),
    handle: (ctx, {user, params, body}) =>
      addDetails(ctx, user, params.id, body),
  }),
  route('PATCH /hair-records/:id', {
    summary: 'Add my own note, photos or how it held',
    access: 'customer',
    body: z
      .object({
        ownNote: field(OWN_NOTE),
        ownPhotoIds: photoIds,
        outcome: z.enum(OUTCOMES).nullable(),
      })
      .partial(),
    handle: (ctx, {user, params, body}) =>
      annotateRecord(ctx, user, params.id, body),
  }),
  route('DELETE /hair-records/:id', {
    summary: 'Delete my record and its photos, for everyone',
    access: 'customer',
    query: z.object({keepTreatment: flag.default(true)}),
    status: 204,
    handle: (ctx, {user, params, query}) =>
      deleteRecord(ctx, user, params.id, query),
  }),
  route('POST /hair-records/:id/publication', {
    summary: 'Ask the customer to let this record’s photos become a work',
    access: 'designer',
    body: workDraft,
    status: 201,
    handle: (ctx, {user, params, body}) =>
      askToPublish(ctx, user, params.id, body),
  }),
  route('PUT /publications/:id', {
    summary: 'Agree to a publication, or refuse or withdraw it',
    access: 'customer',
    body: z.object({status: z.enum(['agreed', 'refused'])}),
    handle: (ctx, {user, params, body}) =>
      answerPublication(ctx, user, params.id, body.status),
  }),
];
