import {KEYWORD} from '@gyeol/domain/search';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Link} from '../../components/controls/Link.jsx';
import {SearchBox} from '../../components/controls/SearchBox.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useHardwareBack} from '../../hooks/useHardwareBack.js';
import {useWords} from '../../hooks/useWords.js';
import {Suggestions} from './Suggestions.jsx';

// What is typed stays in here, so typing never redraws the results below.
export function KeywordBar({keyword, isTyping, onTyping, onSubmit, children}) {
  const {t} = useWords();
  const feedback = useFeedback();
  const input = useRef(null);
  const [typed, setTyped] = useState(null);
  const shown = typed ?? keyword;

  useEffect(() => {
    if (isTyping) {
      input.current.focus();
    } else {
      input.current.blur();
      setTyped(null);
    }
  }, [isTyping]);
  useHardwareBack(useIsFocused() && isTyping && (() => onTyping(false)));

  function submit(text) {
    const {value, problem} = KEYWORD.read(text);
    if (problem) {
      feedback.say(t(`fields.${problem.code}`, {max: problem.max}));
    } else {
      onSubmit(value);
    }
  }

  return (
    <>
      <Row gutter gap={12} style={styles.bar}>
        <Stack grow>
          <SearchBox
            ref={input}
            value={shown}
            placeholder={t('search.placeholder')}
            onFocus={() => onTyping(true)}
            onChangeText={setTyped}
            onSubmitEditing={() => submit(shown)}
            onClear={() => (isTyping ? setTyped('') : submit(''))}
          />
        </Stack>
        {isTyping && (
          <Link
            label={t('common.cancel')}
            onPress={() => (shown === '' ? submit('') : onTyping(false))}
          />
        )}
      </Row>
      <Stack grow gap={0} style={isTyping && styles.covered}>
        {children}
      </Stack>
      {isTyping && <Suggestions typed={shown.trim()} onPick={submit} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: 12, paddingBottom: 4},
  covered: {display: 'none'},
});
