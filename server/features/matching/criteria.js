// Turns a search request into the shape of its query and that query's values.
import {boxAround, pointOf, straightLineFor} from '@gyeol/domain/distance';
import {queryWords} from '@gyeol/domain/keywords';
import {regionOf} from '@gyeol/domain/regions';
import {NEARBY_KM} from '@gyeol/domain/search';
import {wordValues} from './words.js';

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
  const words = q ? queryWords(q) : [];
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
      wordCount: words.length,
      hasMin: Number.isInteger(priceMin),
      hasMax: Number.isInteger(priceMax),
    },
    values: {
      type: type ?? null,
      priceMin,
      priceMax,
      firstDistrict: region?.districtCodes[0],
      lastDistrict: region?.districtCodes.at(-1),
      districtOrProvince:
        region?.kind === 'district' ? region.code : region?.provinceCode,
      point: origin && `(${pointOf(origin)})`,
      reach: straightLineFor(NEARBY_KM),
      ...(position && boxAround(position, NEARBY_KM)),
      ...wordValues(words),
    },
  };
}
