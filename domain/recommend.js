import {HAIR_TRAITS} from './hair.js';

const GENDER_POINTS = 2;

export const tagsOfProfile = profile =>
  Object.keys(HAIR_TRAITS)
    .filter(trait => profile?.[trait])
    .map(trait => `${trait}:${profile[trait]}`);

// Gender fit +2, each matching tag +1, and the trend scaled to 0–1.
// Without a profile, only the trend counts. Gives the best `count`, and equal
// scores keep the given order.
export function rankStyles(styles, profile, count = styles.length) {
  const topTrend = styles.reduce(
    (top, {trendScore}) => Math.max(top, trendScore),
    0,
  );
  const ownTags = new Set(tagsOfProfile(profile));
  const fitsGender = ({genderFit}) =>
    Boolean(profile) && (genderFit === 'any' || genderFit === profile.gender);
  const trendOf = ({trendScore}) => topTrend && trendScore / topTrend;
  const scoreOf = style =>
    (fitsGender(style) ? GENDER_POINTS : 0) +
    style.tags.reduce((sum, tag) => sum + Number(ownTags.has(tag)), 0) +
    trendOf(style);

  // Keeping only the best as we go is far cheaper than sorting thousands.
  const best = [];
  for (const style of styles) {
    const score = scoreOf(style);
    if (best.length < count || score > best[count - 1].score) {
      best.splice(best.findLastIndex(kept => kept.score >= score) + 1, 0, {
        style,
        score,
      });
      best.splice(count);
    }
  }
  return best.map(({style, score}) => ({
    style,
    score,
    why: {
      fitsGender: fitsGender(style),
      tags: [...ownTags].filter(tag => style.tags.includes(tag)),
      trend: trendOf(style),
    },
  }));
}
