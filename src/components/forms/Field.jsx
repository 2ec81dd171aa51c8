import {StyleSheet} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {colours, radii} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Text} from '../Text.jsx';

// The label above a form's control, and its hint or problem below.
export function Field({form, name, label, hint, end, children}) {
  const {t, format} = useWords();
  const problem = form.problemOf(name);
  return (
    <Stack gap={6}>
      {label ? (
        <Row spread>
          <Text kind="strong" shrink>
            {label}
          </Text>
          {end}
        </Row>
      ) : null}
      {children}
      {problem ? (
        <Row gap={4} role="alert" align="flex-start">
          <Icon name="alert-circle" size={16} colour="caution" />
          <Text kind="small" colour="caution" grow>
            {t([`fields.${problem.code}`, 'fields.invalid'], {
              min: format.number(problem.min),
              max: format.number(problem.max),
            })}
          </Text>
        </Row>
      ) : (
        Boolean(hint) && <Text kind="small">{hint}</Text>
      )}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radii.control,
  },
  wrong: {borderColor: colours.caution},
});
