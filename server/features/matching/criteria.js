// Turns a search request into the shape of its query and that query's values.
import {boxAround, pointOf, straightLineFor} from '@gyeol/domain/distance';
import {queryWords} from '@gyeol/domain/keywords';
import {regionOf} from '@gyeol/domain/regions';
import {NEARBY_KM} from '@gyeol/domain/search';

// Query words hold only letters and digits, so none can act as an operator.
const beginningWith = (words, joiner) =>
  words.map(word => `${word}:*`).join(joiner);

function areaOf(region, position) {
  if (region) {
    return region.kind === 'district' ? 'district' : 'districts';
  }
  return position && 'nearby';
}

export function readCriteria({
  q,
  regionCode,
  lat,
  lng,
  type,
  priceMin,
  priceMax,
  date,
  sort = 'rating',
}) {
  const words = queryWords(q ?? '');
  const region = regionOf(regionCode);
  const position = lat === undefined ? undefined : {lat, lng};
  const origin = position ?? region;
  return {
    type,
    date,
    origin,
    // Punctuation alone is a search for something that nobody has.
    matchesNothing: Boolean(q) && words.length === 0,
    shape: {
      sort,
      priceKind: type ?? 'any',
      area: areaOf(region, position),
      hasWords: words.length > 0,
      hasMin: Number.isInteger(priceMin),
      hasMax: Number.isInteger(priceMax),
    },
    values: {
      type: type ?? null,
      priceMin,
      priceMax,
      allWords: beginningWith(words, ' & '),
      anyWord: beginningWith(words, ' | '),
      firstDistrict: region?.districtCodes[0],
      lastDistrict: region?.districtCodes.at(-1),
      point: origin && `(${pointOf(origin)})`,
      reach: straightLineFor(NEARBY_KM),
      ...(position && boxAround(position, NEARBY_KM)),
    },
  };
}
