import {textField} from './fields.js';

export const TICKET_FIELDS = {
  subject: textField({min: 1, max: 80}),
  message: textField({min: 1, max: 2000, multiline: true}),
};

export const TICKET_REPLY = TICKET_FIELDS.message;

export const CAMPAIGN_NAME = /^[a-z0-9][a-z0-9_-]{0,39}$/;
