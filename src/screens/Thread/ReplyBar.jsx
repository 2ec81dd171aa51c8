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

const BLANK = {text: ''};

const isWritten = ({text}) => text.trim() !== '';

// Each exchange keeps its own draft, also while another one is showing.
export function useDraft(answerId) {
  const [drafts, setDrafts] = useState({});
  useLeaveGuard(Object.values(drafts).some(isWritten));
  const draft = drafts[answerId] ?? BLANK;
  return {
    draft,
    // The id stays with the text, so sending it again after a failure cannot double it.
    write: text => setDrafts({...drafts, [answerId]: {text, id: uuid()}}),
    clearIfUnchanged: () =>
      setDrafts(current =>
        current[answerId] === draft ? {...current, [answerId]: BLANK} : current,
      ),
  };
}

export function ReplyBar({answerId, name, draft, write, clearIfUnchanged}) {
  const {t} = useWords();
  const feedback = useFeedback();
  const isOffline = useIsOffline();
  const [sendMessage] = useSendMessageMutation();
  const hasText = isWritten(draft);

  const [send, isSending] = useBusy(async () => {
    const {problem} = MESSAGE.read(draft.text);
    if (problem) {
      return feedback.say(t(`fields.${problem.code}`, {max: problem.max}));
    }
    await sendMessage({...draft, answerId}).unwrap();
    clearIfUnchanged();
  });

  const label = t('consult.replyTo', {name});
  return (
    <Row gap={4} align="flex-end" style={styles.bar}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.quiet}
        multiline
        value={draft.text}
        onChangeText={write}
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
