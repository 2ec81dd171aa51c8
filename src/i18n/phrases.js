import {HAIR_TRAITS} from '@gyeol/domain/hair';
import {dayOf} from '@gyeol/domain/korean-time';
import {tagsOfProfile} from '@gyeol/domain/recommend';
import {regionName} from '@gyeol/domain/regions';

// Small phrases that several screens put together in the same way.
export const dotted = parts => parts.filter(Boolean).join(' · ');

function englishOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

export const visitText = (t, number) =>
  number === 1
    ? t('booking.firstVisit')
    : t('booking.nthVisit', {number, place: englishOrdinal(number)});

export const tagText = (t, tag) => t(`hair.${tag.replace(':', '.')}`);

export const traitsText = (t, profile) =>
  tagsOfProfile(profile)
    .map((tag, index) =>
      index ? tagText(t, tag).toLowerCase() : tagText(t, tag),
    )
    .join(', ');

export const traitRows = (t, profile) =>
  [...Object.keys(HAIR_TRAITS), 'scalp'].map(trait => [
    t(`hair.traits.${trait}`),
    profile[trait] ? t(`hair.${trait}.${profile[trait]}`) : t('hair.notGiven'),
  ]);

export const dayAgoText = (format, day, now) =>
  day === dayOf(now) ? format.nearDay(day, now) : format.ago(day, now);

export const designerNameOr = (t, name) => name ?? t('designer.former');

export const placeOf = ({salonName, regionCode}, language) =>
  dotted([salonName, regionName(regionCode, language)]);
