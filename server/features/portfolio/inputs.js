import {
  MOST_STYLE_TAGS,
  MOST_WORK_PHOTOS,
  WORK_FIELDS,
} from '@gyeol/domain/portfolio';
import {STYLE_TAGS} from '@gyeol/domain/style-terms';
import {z} from 'zod';
import {fields, hairTraitFields, id, setOf} from '../../http/inputs.js';

export const workDraft = z.object({
  ...fields(WORK_FIELDS),
  serviceId: id,
  photoIds: setOf(id, {min: 1, max: MOST_WORK_PHOTOS}),
  beforePhotoId: id.nullable().default(null),
  styleTags: setOf(z.enum(STYLE_TAGS), {max: MOST_STYLE_TAGS}).default([]),
  ...hairTraitFields(trait => trait.nullable().default(null)),
});
