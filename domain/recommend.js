import {HAIR_TRAITS} from './hair.js';

const GENDER_POINTS = 2;

export const tagsOfProfile = profile =>
  Object.keys(HAIR_TRAITS)
    .filter(trait => profile?.[trait])
    .map(trait => `${trait}:${profile[trait]}`);

// For each value, the places in the list of the styles that have it.
function placesBy(styles, valuesOf) {
  const places = new Map();
  styles.forEach((style, place) => {
    for (const value of valuesOf(style)) {
      if (!places.has(value)) {
        places.set(value, []);
      }
      places.get(value).push(place);
    }
  });
  return value => places.get(value) ?? [];
}

// Keeping only the best as we go is far cheaper than sorting thousands.
function bestPlaces(scores, count) {
  const best = [];
  scores.forEach((score, place) => {
    if (best.length < count || score > scores[best[count - 1]]) {
      const betterCount = best.findLastIndex(kept => scores[kept] >= score) + 1;
      best.splice(betterCount, 0, place);
      best.splice(count);
    }
  });
  return best;
}

// Gender fit +2, each matching tag +1, and the trend scaled to 0–1.
// Without a profile, only the trend counts. The ranker gives the best `count`,
// and equal scores keep the given order.
export function rankerOf(styles) {
  const topTrend = styles.reduce(
    (top, {trendScore}) => Math.max(top, trendScore),
    0,
  );
  const trends = styles.map(
    ({trendScore}) => topTrend && trendScore / topTrend,
  );
  const placesWithFit = placesBy(styles, style => [style.genderFit]);
  const placesWithTag = placesBy(styles, style => style.tags);

  return function rank(profile, count = styles.length) {
    const ownFits = profile ? ['any', profile.gender] : [];
    const ownTags = tagsOfProfile(profile);
    const points = new Uint8Array(styles.length);
    const award = worth => places =>
      places.forEach(place => (points[place] += worth));
    ownFits.map(placesWithFit).forEach(award(GENDER_POINTS));
    ownTags.map(placesWithTag).forEach(award(1));
    const scores = trends.map((trend, place) => points[place] + trend);
    return bestPlaces(scores, count).map(place => ({
      style: styles[place],
      score: scores[place],
      why: {
        fitsGender: ownFits.includes(styles[place].genderFit),
        tags: ownTags.filter(tag => styles[place].tags.includes(tag)),
        trend: trends[place],
      },
    }));
  };
}
