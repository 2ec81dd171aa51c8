import {api} from './api.js';
import {pages, read, write} from './endpoints.js';

export const {
  useStylesInfiniteQuery,
  useRecommendedStylesInfiniteQuery,
  useVideoCategoriesQuery,
  useStyleQuery,
  useCountViewMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    styles: build.infiniteQuery(pages('/styles', 'Style')),
    recommendedStyles: build.infiniteQuery(
      pages('/styles/recommended', 'Style'),
    ),
    videoCategories: build.query(read('/styles/video-categories', 'Style')),
    style: build.query(read('/styles/:id', 'Style')),
    countView: build.mutation(write('POST /styles/:id/views')),
  }),
});
