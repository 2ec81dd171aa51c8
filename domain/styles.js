import {choiceField, textField} from './fields.js';
import {HAIR_TRAITS, SERVICE_TYPES} from './hair.js';

export const MOST_STYLE_PHOTOS = 3;
export const MOST_VIDEO_BYTES = 50 * 1024 * 1024;

// A tag names its attribute, since "medium" is both a length and a thickness.
export const HAIR_TAGS = Object.entries(HAIR_TRAITS).flatMap(
  ([trait, values]) => values.map(value => `${trait}:${value}`),
);

const TITLE = textField({min: 1, max: 50});
const DESCRIPTION = textField({min: 1, max: 400, multiline: true});

export const STYLE_FIELDS = {
  title: TITLE,
  titleKo: TITLE,
  description: DESCRIPTION,
  descriptionKo: DESCRIPTION,
  category: choiceField(SERVICE_TYPES),
  genderFit: choiceField(['female', 'male', 'any']),
};

export const titleOf = (style, language) =>
  (language === 'ko' && style.titleKo) || style.title;

export const descriptionOf = (style, language) =>
  language === 'ko' ? style.descriptionKo : style.description;
