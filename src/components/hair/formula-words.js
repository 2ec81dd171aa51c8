import {FORMULA_FIELDS} from '@gyeol/domain/hair-records';
import {dotted} from '../../i18n/phrases.js';

const filledFields = (type, formula) =>
  Object.keys(FORMULA_FIELDS[type]).filter(name => formula[name] !== undefined);

const typesIn = formulas =>
  Object.keys(FORMULA_FIELDS).filter(type => formulas[type]);

function valueText(t, name, value) {
  if (name === 'bleachRounds' && value === 0) {
    return t('record.noBleach');
  }
  return typeof value === 'number'
    ? t(`record.amounts.${name}`, {value})
    : value;
}

export const formulaTables = (t, formulas) =>
  typesIn(formulas).map(type => ({
    type,
    title: t(`record.formulaOf.${type}`),
    rows: filledFields(type, formulas[type]).map(name => [
      t(`record.parts.${name}`),
      valueText(t, name, formulas[type][name]),
    ]),
  }));

// The first formula in one line, such as "7.43 + 8.34 · 6% · 30 min".
export function formulaLine(t, formulas) {
  const [type] = typesIn(formulas);
  const names = type
    ? filledFields(type, formulas[type]).filter(
        name => formulas[type][name] !== 0,
      )
    : [];
  return dotted(
    names.map(name =>
      t(`record.brief.${name}`, {
        value: valueText(t, name, formulas[type][name]),
        defaultValue: '{{value}}',
      }),
    ),
  );
}
