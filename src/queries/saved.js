import {api} from './api.js';
import {wholeList, write} from './endpoints.js';

let latestScrapRequest = Promise.resolve();

// Each waits for the one before, so that two quick taps cannot swap places.
async function setScrap(
  {targetType, targetId, isSaved},
  {dispatch},
  options,
  baseQuery,
) {
  latestScrapRequest = latestScrapRequest.then(() =>
    baseQuery({
      method: isSaved ? 'PUT' : 'DELETE',
      url: `/scraps/${targetType}/${targetId}`,
    }),
  );
  const result = await latestScrapRequest;
  if (!result.error) {
    dispatch(
      api.util.updateQueryData('scraps', undefined, scraps => [
        ...(isSaved ? [result.data] : []),
        ...scraps.filter(scrap => scrap.targetId !== targetId),
      ]),
    );
  }
  return result;
}

export const savedApi = api.injectEndpoints({
  endpoints: build => ({
    lookbook: build.query(wholeList('/lookbook', 'Lookbook')),
    saveLook: build.mutation(write('PUT /lookbook/:id')),
    deleteLook: build.mutation(write('DELETE /lookbook/:id')),
    scraps: build.query(wholeList('/scraps', 'Scrap')),
    setScrap: build.mutation({queryFn: setScrap, invalidatesTags: ['Scrap']}),
  }),
});

export const {useScrapsQuery} = savedApi;
