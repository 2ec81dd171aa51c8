import {countCharacters} from '@gyeol/domain/fields';
import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {LARGEST_TEXT_SCALE, colours, textStyles} from '../../theme/index.js';
import {Text} from '../Text.jsx';
import {Field, fieldStyles} from './Field.jsx';

const KEYBOARDS = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  number: {inputMode: 'decimal'},
};

// A counter stands in for maxLength, which breaks Hangul as it is being composed.
export function TextField({form, name, label, hint, ...props}) {
  const [isFocused, setIsFocused] = useState(false);
  const {type, max, multiline} = form.rules[name];
  const value = String(form.valueOf(name) ?? '');
  const length = type === 'text' ? countCharacters(value) : 0;
  const counter = (multiline || length > max * 0.8) && (
    <Text
      kind="small"
      colour={length > max ? 'caution' : 'quiet'}>{`${length}/${max}`}</Text>
  );
  return (
    <Field form={form} name={name} label={label} hint={hint} end={counter}>
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        scrollEnabled={!multiline}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={colours.quiet}
        onChangeText={text => form.set(name, text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          multiline ? textStyles.lead : textStyles.input,
          fieldStyles.box,
          styles.input,
          multiline && styles.tall,
          isFocused && styles.focused,
          form.problemOf(name) && fieldStyles.wrong,
        ]}
        {...KEYBOARDS[type]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {outlineStyle: 'solid', outlineWidth: 0},
  tall: {minHeight: 104, textAlignVertical: 'top'},
  focused: {borderColor: colours.brand},
});
