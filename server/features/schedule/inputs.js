import {MOST_SERVICES_A_VISIT} from '@gyeol/domain/booking';
import {daysBetween} from '@gyeol/domain/korean-time';
import {z} from 'zod';
import {day, id, setOf} from '../../http/inputs.js';

const MOST_DAYS = 100;

export const serviceIds = setOf(id, {min: 1, max: MOST_SERVICES_A_VISIT});

// A range's end is not blamed for a start that could not be read.
export const hasNoIssues = ({issues}) => issues.length === 0;

export const dayRange = more =>
  z
    .object({from: day, to: day, ...more})
    .refine(({from, to}) => from <= to && daysBetween(from, to) < MOST_DAYS, {
      when: hasNoIssues,
      path: ['to'],
      params: {code: 'out_of_range', min: 1, max: MOST_DAYS},
    });
