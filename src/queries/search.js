import {api} from './api.js';
import {pages, read, write} from './endpoints.js';

export const {
  useDesignersInfiniteQuery,
  useSuggestedDesignersQuery,
  useDesignerCountQuery,
  useLooserSearchesQuery,
  useComparisonQuery,
  usePopularTermsQuery,
  useCountSearchMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    designers: build.infiniteQuery(pages('/designers', 'Search')),
    suggestedDesigners: build.query(read('/designers?limit=3', 'Search')),
    designerCount: build.query(read('/search/count', 'Search')),
    looserSearches: build.query(read('/search/looser', 'Search')),
    comparison: build.query(read('/search/compare', 'Search')),
    popularTerms: build.query(read('/search/popular', 'Style')),
    countSearch: build.mutation(write('POST /search/terms')),
  }),
});
