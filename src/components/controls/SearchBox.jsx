import {StyleSheet, TextInput} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {
  LARGEST_TEXT_SCALE,
  TOUCH_TARGET,
  colours,
  radii,
  textStyles,
} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Row} from '../layout/Row.jsx';
import {IconButton} from './IconButton.jsx';

export function SearchBox({value, placeholder, onClear, ...props}) {
  const {t} = useWords();
  return (
    <Row style={searchBoxStyles.box}>
      <Icon name="search-outline" size={20} />
      <TextInput
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colours.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        style={[textStyles.input, searchBoxStyles.input]}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          colour="quiet"
          label={t('common.clear')}
          onPress={onClear}
        />
      )}
    </Row>
  );
}

export const searchBoxStyles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    borderRadius: radii.control,
    backgroundColor: colours.ground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
