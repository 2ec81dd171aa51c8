// Shorthands for endpoint definitions. An endpoint takes one object: the names
// in its path are filled from it, and the rest become the query or the body.
const LARGEST_PAGE = 50;

function fill(path, values = {}) {
  const rest = {...values};
  const url = path.replace(/:(\w+)/g, (match, name) => {
    delete rest[name];
    return encodeURIComponent(values[name]);
  });
  return {url, rest};
}

function getRequest(path, values) {
  const {url, rest} = fill(path, values);
  const given = Object.entries(rest).filter(
    ([, value]) => value !== null && value !== undefined && value !== '',
  );
  return given.length > 0 ? {url, params: Object.fromEntries(given)} : {url};
}

export const read = (path, ...providesTags) => ({
  providesTags,
  query: values => getRequest(path, values),
});

export const pages = (path, ...providesTags) => ({
  providesTags,
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: ({nextCursor}) => nextCursor,
  },
  query: ({queryArg, pageParam}) =>
    getRequest(path, {...queryArg, cursor: pageParam}),
});

// For a person's own short lists, which the app needs whole.
export const wholeList = (path, ...providesTags) => ({
  providesTags,
  async queryFn(values, store, options, baseQuery) {
    const items = [];
    let cursor;
    do {
      const {data, error} = await baseQuery(
        getRequest(path, {cursor, limit: LARGEST_PAGE}),
      );
      if (error) {
        return {error};
      }
      items.push(...data.items);
      cursor = data.nextCursor;
    } while (cursor);
    return {data: items};
  },
});

export function write(signature, ...invalidatesTags) {
  const [method, path] = signature.split(' ');
  return {
    invalidatesTags,
    query({headers, ...values} = {}) {
      const {url, rest} = fill(path, values);
      return method === 'DELETE'
        ? {method, ...getRequest(path, values)}
        : {method, url, headers, body: rest};
    },
  };
}

// Another person's private data leaves memory with the screen that showed it.
export const NEVER_KEPT = {keepUnusedDataFor: 0};
