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

const TALLEST = 120;
const BLANK = {text: ''};

const isWritten = ({text}) => text.trim() !== '';

// Each exchange keeps its own draft.
export function ReplyBar({answerId, name}) {
  const {t} = useWords();
  const feedback = useFeedback();
  const isOffline = useIsOffline();
  const [sendMessage] = useSendMessageMutation();
  // The id stays with the text, so sending it again after a failure cannot double it.
  const [drafts, setDrafts] = useState({});
  const [contentHeight, setContentHeight] = useState(0);
  const draft = drafts[answerId] ?? BLANK;
  const hasText = isWritten(draft);
  useLeaveGuard(Object.values(drafts).some(isWritten));
  const minHeight = Math.min(
    TALLEST,
    Math.max(TOUCH_TARGET, hasText ? contentHeight : 0),
  );

  const [send, isSending] = useBusy(async () => {
    const {problem} = MESSAGE.read(draft.text);
    if (problem) {
      return feedback.say(t(`fields.${problem.code}`, {max: problem.max}));
    }
    await sendMessage({...draft, answerId}).unwrap();
    setDrafts(current =>
      current[answerId] === draft ? {...current, [answerId]: BLANK} : current,
    );
  });

  const label = t('consult.replyTo', {name});
  return (
    <Row gap={4} align="flex-end" style={styles.bar}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.quiet}
        multiline
        rows={1}
        value={draft.text}
        onChangeText={text =>
          setDrafts({...drafts, [answerId]: {text, id: uuid()}})
        }
        onContentSizeChange={({nativeEvent}) =>
          setContentHeight(nativeEvent.contentSize.height)
        }
        style={[textStyles.lead, styles.input, {minHeight}]}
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
    maxHeight: TALLEST,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colours.ground,
  },
});
