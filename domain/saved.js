import {textField} from './fields.js';

export const MOST_SAVED = 300;
export const SCRAP_TYPES = ['designer', 'consultation', 'style'];
export const LOOKBOOK_NOTE = textField({max: 200, multiline: true});
