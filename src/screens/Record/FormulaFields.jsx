import {DEVELOPER_STRENGTHS, FORMULA_FIELDS} from '@gyeol/domain/hair-records';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';

export function FormulaFields({form, type, action}) {
  const {t, language} = useWords();
  const propsOf = part => ({
    form,
    name: `formulas.${type}.${part}`,
    label: t([`record.inputs.${part}`, `record.parts.${part}`]),
  });
  const partsOfKind = kind =>
    Object.keys(FORMULA_FIELDS[type]).filter(
      part => FORMULA_FIELDS[type][part].type === kind && part !== 'developer',
    );
  const title = TYPE_NAMES[type][language];
  return (
    <Stack gap={12} role="group" aria-label={title}>
      <Row spread>
        <Text kind="heading">{title}</Text>
        {action}
      </Row>
      {partsOfKind('text').map(part => (
        <TextField key={part} {...propsOf(part)} />
      ))}
      {type === 'colour' && (
        <ChoiceField
          {...propsOf('developer')}
          optional
          options={DEVELOPER_STRENGTHS}
          labelOf={strength => `${strength}%`}
        />
      )}
      <Columns gap={8}>
        {partsOfKind('number').map(part => (
          <TextField key={part} {...propsOf(part)} />
        ))}
      </Columns>
    </Stack>
  );
}
