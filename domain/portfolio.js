import {textField} from './fields.js';

export const MOST_WORKS = 1000;
export const MOST_WORK_PHOTOS = 5;
export const MOST_STYLE_TAGS = 5;

export const WORK_FIELDS = {
  title: textField({min: 1, max: 40}),
  caption: textField({max: 300, multiline: true}),
};
