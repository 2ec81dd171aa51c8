import {GENDERS} from '@gyeol/domain/accounts';
import {SCALP_CONDITIONS} from '@gyeol/domain/hair';
import {
  ALLERGY_NOTE,
  OWN_TREATMENT_PLACES,
  TREATMENT_NOTE,
  TREATMENT_TYPES,
} from '@gyeol/domain/hair-profile';
import {z} from 'zod';
import {day, field, fields, hairTraitFields} from '../../http/inputs.js';
import {route} from '../../http/route.js';
import {readAllergies, saveAllergies} from './allergies.js';
import {readHairProfile, saveHairProfile} from './profile.js';
import {addTreatment, deleteTreatment} from './treatments.js';

export const routes = [
  route('GET /me/hair-profile', {
    summary: 'My hair profile and treatment history',
    access: 'customer',
    handle: ({db}, {user}) => readHairProfile(db, user.id),
  }),
  route('PUT /me/hair-profile', {
    summary: 'Save my hair profile; a field left out stays as it is',
    access: 'customer',
    body: z.object({
      ...hairTraitFields(trait => trait.nullish()),
      scalp: z.enum(SCALP_CONDITIONS).nullish(),
      gender: z.enum(GENDERS).optional(),
    }),
    handle: (ctx, {user, body}) => saveHairProfile(ctx, user, body),
  }),
  route('GET /me/allergies', {
    summary: 'My allergy note',
    access: 'customer',
    handle: (ctx, {user}) => readAllergies(ctx, user.id),
  }),
  route('PUT /me/allergies', {
    summary: 'Save my allergy note, with consent; a blank one deletes it',
    access: 'customer',
    body: z.object({
      text: field(ALLERGY_NOTE),
      consent: z.boolean().default(false),
    }),
    handle: (ctx, {user, body}) => saveAllergies(ctx, user, body),
  }),
  route('POST /me/treatments', {
    summary: 'Add something done at home or elsewhere',
    access: 'customer',
    body: z.object({
      type: z.enum(TREATMENT_TYPES),
      date: day,
      place: z.enum(OWN_TREATMENT_PLACES),
      ...fields({note: TREATMENT_NOTE}),
    }),
    status: 201,
    handle: (ctx, {user, body}) => addTreatment(ctx, user, body),
  }),
  route('DELETE /me/treatments/:id', {
    summary: 'Delete one of my own entries',
    access: 'customer',
    status: 204,
    handle: (ctx, {user, params}) => deleteTreatment(ctx, user, params.id),
  }),
];
