// The schemas that routes are made of, and how their refusals are reported.
import {HAIR_TRAITS, SERVICE_TYPES} from '@gyeol/domain/hair';
import {isDay} from '@gyeol/domain/korean-time';
import {z} from 'zod';
import {invalidFields} from './problems.js';

// Runs one of the field rules that the app's forms use too.
export function field(rule) {
  const typed =
    rule.type === 'number'
      ? z.union([
          z.number().meta({minimum: rule.min, maximum: rule.max}),
          z.string(),
        ])
      : z
          .string()
          .meta({minLength: rule.min, maxLength: rule.max, enum: rule.choices});
  return typed.transform((input, {issues}) => {
    const {value, problem} = rule.read(input);
    if (problem) {
      issues.push({code: 'custom', params: problem, input});
    }
    return value;
  });
}

// The schemas for a set of rules. What a form may leave blank, a request may leave out.
export const fields = rules =>
  Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [
      name,
      rule.read('').problem
        ? field(rule)
        : field(rule)
            .nullable()
            .transform(value => value ?? rule.read('').value)
            .prefault(''),
    ]),
  );

// Ids are compared as text in places, so they have one spelling.
export const id = z.guid().toLowerCase();

export const day = z.string().refine(isDay).meta({format: 'date'});

export const instant = z.iso
  .datetime({offset: true, abort: true})
  .refine(text => isDay(text.slice(0, 10)))
  .transform(text => new Date(text));

export const flag = z.stringbool();

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

// A query string's text, read as the number that `schema` describes.
export const numeric = schema =>
  z.string().trim().min(1).transform(Number).pipe(schema);

export const setOf = (item, {min = 0, max}) =>
  z
    .array(item)
    .min(min)
    .max(max)
    .refine(items => new Set(items.map(String)).size === items.length, {
      params: {code: 'repeated'},
    });

export const commaSeparated = list =>
  z
    .string()
    .transform(text => text.split(','))
    .pipe(list);

export const hairTraitFields = adapt =>
  Object.fromEntries(
    Object.entries(HAIR_TRAITS).map(([trait, values]) => [
      trait,
      adapt(z.enum(values)),
    ]),
  );

function problemOf(issue) {
  if (issue.params) {
    return issue.params;
  }
  if (issue.origin === 'array') {
    return issue.code === 'too_big'
      ? {code: 'too_many', max: issue.maximum}
      : {code: 'too_few', min: issue.minimum};
  }
  return {code: issue.input === undefined ? 'required' : 'invalid'};
}

export function readInput(schema, input, place) {
  const result = schema.safeParse(input, {reportInput: true});
  if (!result.success) {
    throw invalidFields(
      result.error.issues.slice(0, 20).map(issue => ({
        field: issue.path.join('.') || place,
        ...problemOf(issue),
      })),
    );
  }
  return result.data;
}

// The filters that a portfolio and its reviews share. "Hair like mine" is the last two.
export const hairFilters = {
  type: z.enum(SERVICE_TYPES).optional(),
  thickness: z.enum(HAIR_TRAITS.thickness).optional(),
  curl: z.enum(HAIR_TRAITS.curl).optional(),
};
