import {api} from './api.js';
import {wholeList, write} from './endpoints.js';

// Changes the list before the server answers, and changes it back on failure.
const showsAtOnce = change => ({
  onQueryStarted(target, {dispatch, queryFulfilled}) {
    const patch = dispatch(
      api.util.updateQueryData('scraps', undefined, scraps =>
        change(scraps, target),
      ),
    );
    queryFulfilled.catch(patch.undo);
  },
});

export const savedApi = api.injectEndpoints({
  endpoints: build => ({
    lookbook: build.query(wholeList('/lookbook', 'Lookbook')),
    saveLook: build.mutation(write('PUT /lookbook/:id')),
    deleteLook: build.mutation(write('DELETE /lookbook/:id')),
    scraps: build.query(wholeList('/scraps', 'Scrap')),
    addScrap: build.mutation({
      ...write('PUT /scraps/:targetType/:targetId', 'Scrap'),
      ...showsAtOnce((scraps, target) => [
        {...target, id: target.targetId, isPending: true},
        ...scraps,
      ]),
    }),
    removeScrap: build.mutation({
      ...write('DELETE /scraps/:targetType/:targetId', 'Scrap'),
      ...showsAtOnce((scraps, {targetId}) =>
        scraps.filter(scrap => scrap.targetId !== targetId),
      ),
    }),
  }),
});

export const {useScrapsQuery} = savedApi;
