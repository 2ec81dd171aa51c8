// A field rule turns what a person typed into {value} or {problem}.
// Forms and request schemas both run these, so each limit stands once.
import {countGraphemes} from 'unicode-segmenter/grapheme';
import isEmail from 'validator/lib/isEmail.js';

const accept = value => ({value});
const refuse = (code, limits) => ({problem: {code, ...limits}});

// Control characters and unpaired surrogates, which PostgreSQL or mail reject.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u;
// The longest emoji takes 15 code units; more than that is stacked marks.
const MOST_UNITS_A_CHARACTER = 16;

// Such as the Hangul filler, which people paste to get a blank name.
const NOTHING_VISIBLE = /^[\s\p{Default_Ignorable_Code_Point}]+$/u;

const tidy = text =>
  text
    .normalize('NFC')
    .replace(NOTHING_VISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .trim();
const compact = typed => String(typed).normalize('NFKC').replace(/\s/g, '');

export const countCharacters = text => countGraphemes(tidy(text));

export function textField({min = 0, max, multiline = false}) {
  return {
    type: 'text',
    min,
    max,
    multiline,
    read(typed) {
      if (typed.length > max * MOST_UNITS_A_CHARACTER) {
        return refuse('too_long', {max});
      }
      if (UNSTORABLE.test(typed)) {
        return refuse('bad_characters');
      }
      const text = multiline ? tidy(typed) : tidy(typed).replace(/\s+/g, ' ');
      const length = countGraphemes(text);
      if (length < min) {
        return length === 0 ? refuse('required') : refuse('too_short', {min});
      }
      return length > max ? refuse('too_long', {max}) : accept(text);
    },
  };
}

// `unit` matches what people type around the figure, such as "원" or "min".
export function numberField({min, max, unit, decimals = 0, optional = false}) {
  return {
    type: 'number',
    min,
    max,
    decimals,
    read(typed) {
      const text = unit ? compact(typed).replace(unit, '') : compact(typed);
      if (text === '') {
        return optional ? accept(null) : refuse('required');
      }
      const figure = /^(?:\d+|\d{1,3}(?:,\d{3})+)(?:\.(\d+))?$/.exec(text);
      if (!figure || (figure[1]?.length ?? 0) > decimals) {
        return refuse(decimals ? 'not_a_number' : 'not_a_whole_number');
      }
      const value = Number(text.replace(/,/g, ''));
      return value < min || value > max
        ? refuse('out_of_range', {min, max})
        : accept(value);
    },
  };
}

// Korean keyboards type the won sign as a backslash.
const WON = /^(₩|\\|krw)|(원|won|krw)$/gi;

// Prices are spoken in 만 (10,000) and 천 (1,000): 3.5만, 3만 5천, 3만 5,000.
function inFigures(typed) {
  const text = compact(typed).replace(WON, '');
  if (/^\d+\.\d{1,4}만$/.test(text)) {
    return Math.round(parseFloat(text) * 10_000);
  }
  const [spoken, man, cheon, rest = '0'] =
    /^(\d*만)?(?:(\d?천)|(\d,?\d{3}))?$/.exec(text) ?? [];
  const countOf = part => (part ? Number(part.slice(0, -1) || 1) : 0);
  return spoken
    ? countOf(man) * 10_000 +
        countOf(cheon) * 1000 +
        Number(rest.replace(',', ''))
    : text;
}

export function wonField(limits) {
  const rule = numberField(limits);
  return {...rule, read: typed => rule.read(inFigures(typed))};
}

export const patternField = (type, clean, isValid) => ({
  type,
  read(typed) {
    const value = clean(typed.normalize('NFKC').trim());
    if (value === '') {
      return refuse('required');
    }
    return isValid(value) ? accept(value) : refuse(`bad_${type}`);
  },
});

export const EMAIL = patternField(
  'email',
  text => text.toLowerCase(),
  text => /^[!#-~]+$/.test(text) && isEmail(text),
);

export const PHONE = patternField(
  'phone',
  text => text.replace(/[\s().\-–]/g, '').replace(/^\+820?/, '0'),
  digits => /^(0\d{8,11}|1\d{7})$/.test(digits),
);

export const choiceField = choices => ({
  type: 'choice',
  choices,
  read: picked =>
    choices.includes(picked) ? accept(picked) : refuse('choose_one'),
});
