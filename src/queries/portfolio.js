import {api} from './api.js';
import {pages, read, write} from './endpoints.js';

export const {
  usePortfolioInfiniteQuery,
  useOwnWorksInfiniteQuery,
  useWorkQuery,
  useAddWorkMutation,
  useEditWorkMutation,
  useMoveWorkMutation,
  useDeleteWorkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    portfolio: build.infiniteQuery(pages('/designers/:id/portfolio', 'Work')),
    ownWorks: build.infiniteQuery(pages('/me/works', 'Work')),
    work: build.query(read('/works/:id', 'Work')),
    addWork: build.mutation(write('POST /works', 'Work', 'Designer')),
    editWork: build.mutation(write('PUT /works/:id', 'Work', 'Designer')),
    moveWork: build.mutation(write('POST /works/:id/move', 'Work')),
    deleteWork: build.mutation(write('DELETE /works/:id', 'Work', 'Designer')),
  }),
});
