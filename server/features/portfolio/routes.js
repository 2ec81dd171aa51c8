import {z} from 'zod';
import {hairFilters, id} from '../../http/inputs.js';
import {pageFields} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {MOVES, addWork, deleteWork, editWork, moveWork} from './edit-works.js';
import {workDraft} from './inputs.js';
import {listOwnWorks, listPortfolio, readWork} from './read-works.js';

const gridPage = z.object(pageFields([z.int32(), id], 24));

export const routes = [
  route('GET /designers/:id/portfolio', {
    summary: 'A designer’s works, in her own order',
    access: 'anyone',
    query: gridPage.extend(hairFilters),
    handle: (ctx, {req, params, query}) =>
      listPortfolio(ctx, req, params.id, query),
  }),
  route('GET /works/:id', {
    summary: 'A work, with today’s price of its service',
    access: 'anyone',
    handle: (ctx, {req, params}) => readWork(ctx, req, params.id),
  }),
  route('GET /me/works', {
    summary: 'My works, hidden ones included',
    access: 'designer',
    query: gridPage,
    handle: (ctx, {user, query}) => listOwnWorks(ctx, user, query),
  }),
  route('POST /works', {
    summary: 'Add a work to my portfolio',
    access: 'designer',
    body: workDraft,
    status: 201,
    handle: (ctx, {user, body}) => addWork(ctx, user, body),
  }),
  route('PUT /works/:id', {
    summary: 'Edit one of my works',
    access: 'designer',
    body: workDraft,
    handle: (ctx, {user, params, body}) => editWork(ctx, user, params.id, body),
  }),
  route('POST /works/:id/move', {
    summary: 'Move one of my works within the grid',
    access: 'designer',
    body: z.object({to: z.enum(Object.keys(MOVES))}),
    status: 204,
    handle: (ctx, {user, params, body}) =>
      moveWork(ctx, user, params.id, body.to),
  }),
  route('DELETE /works/:id', {
    summary: 'Delete one of my works and its photos',
    access: 'designer',
    status: 204,
    handle: (ctx, {user, params}) => deleteWork(ctx, user, params.id),
  }),
];
