import {HAIR_TRAITS} from './hair.js';

const GENDER_POINTS = 2;

export const tagsOfProfile = profile =>
  Object.keys(HAIR_TRAITS)
    .filter(trait => profile?.[trait])
    .map(trait => `${trait}:${profile[trait]}`);

// Gender fit +2, each matching tag +1, and the trend scaled to 0–1.
// Without a profile, only the trend counts. Equal scores keep the given order.
export function rankStyles(styles, profile) {
  const topTrend = styles.reduce(
    (top, {trendScore}) => Math.max(top, trendScore),
    0,
  );
  const ownTags = tagsOfProfile(profile);
  return styles
    .map(style => {
      const why = {
        fitsGender:
          Boolean(profile) && ['any', profile.gender].includes(style.genderFit),
        tags: ownTags.filter(tag => style.tags.includes(tag)),
        trend: topTrend && style.trendScore / topTrend,
      };
      return {
        style,
        why,
        score:
          (why.fitsGender ? GENDER_POINTS : 0) + why.tags.length + why.trend,
      };
    })
    .sort((a, b) => b.score - a.score);
}
