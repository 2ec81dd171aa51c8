import {MESSAGE} from '@gyeol/domain/consultations';
import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {v4 as uuid} from 'uuid';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {useBusy} from '../../hooks/useBusy.js';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useIsOffline} from '../../hooks/useIsOffline.js';
import {useLeaveGuard} from '../../hooks/useLeaveGuard.js';
import {useWords} from '../../hooks/useWords.js';
import {useSendMessageMutation} from '../../queries/consultations.js';
import {
  GUTTER,
  TOUCH_TARGET,
  colours,
  radii,
  textStyles,
} from '../../theme/index.js';

export function ReplyBar({answerId, name}) {
  const {t} = useWords();
  const feedback = useFeedback();
  const isOffline = useIsOffline();
  const [sendMessage] = useSendMessageMutation();
  // The id stays with the text, so sending it again after a failure cannot double it.
  const [draft, setDraft] = useState({text: ''});
  const hasText = draft.text.trim() !== '';
  useLeaveGuard(hasText);

  const [send, isSending] = useBusy(async () => {
    const {problem} = MESSAGE.read(draft.text);
    if (problem) {
      return feedback.say(t(`fields.${problem.code}`, {max: problem.max}));
    }
    await sendMessage({...draft, answerId}).unwrap();
    setDraft(current => (current === draft ? {text: ''} : current));
  });

  const label = t('consult.replyTo', {name});
  return (
    <Row gap={4} align="flex-end" style={styles.bar}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.quiet}
        multiline
        rows={hasText ? 3 : 1}
        value={draft.text}
        onChangeText={text => setDraft({text, id: uuid()})}
        style={[textStyles.lead, styles.input]}
      />
      <IconButton
        icon="arrow-up-circle"
        size={38}
        colour="brand"
        label={t('common.send')}
        disabled={!hasText || isOffline || isSending}
        onPress={send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 10,
    paddingLeft: GUTTER,
    paddingRight: 10,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colours.ground,
  },
});
