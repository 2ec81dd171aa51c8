export const NO_FILTERS = {
  type: null,
  date: null,
  priceMin: null,
  priceMax: null,
};

export const CLEARED = {
  type: {type: null},
  date: {date: null},
  price: {priceMin: null, priceMax: null},
  q: {q: ''},
};

export const hasPrice = ({priceMin, priceMax}) =>
  priceMin !== null || priceMax !== null;

export const totalText = (t, {total: count, totalCapped}) =>
  totalCapped ? t('search.totalCapped', {count}) : t('search.total', {count});
