import {toMillis} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {RatingBadge} from '../../components/designers/RatingBadge.jsx';
import {Hint} from '../../components/Hint.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {Text} from '../../components/Text.jsx';
import {useBlockOption} from '../../components/trust/useBlockOption.js';
import {useReportOption} from '../../components/trust/useReportOption.js';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted} from '../../i18n/phrases.js';
import {colours, radii} from '../../theme/index.js';
import {PreviewPicture, PreviewProgress} from './Preview.jsx';
import {SuggestionCard} from './SuggestionCard.jsx';
import {SuggestionSheet} from './SuggestionSheet.jsx';

const FITS_BESIDE_PREVIEW = 200;

function Bubble({message}) {
  const {t, format} = useWords();
  const now = useNow();
  const isMine = useAccount().id === message.senderId;
  const reportOption = useReportOption('message', message.id);
  return (
    <Row gap={0} align="flex-end" style={isMine && styles.mine}>
      <Stack gap={2} style={[styles.bubble, isMine && styles.myBubble]}>
        <Text colour={message.text ? 'ink' : 'quiet'}>
          {message.text ?? t(`trust.states.${message.moderation}`)}
        </Text>
        <Text kind="small">{format.ago(message.createdAt, now)}</Text>
      </Stack>
      <MoreButton
        title={t('consult.message')}
        size={16}
        colour="quiet"
        options={[!isMine && message.text && reportOption]}
      />
    </Row>
  );
}

function AnswerBody({answer: {text, moderation, previewImageUrl}}) {
  const {t} = useWords();
  if (!text) {
    return (
      <Hint icon="eye-off-outline" text={t(`trust.states.${moderation}`)} />
    );
  }
  const picture = previewImageUrl && <PreviewPicture url={previewImageUrl} />;
  return text.length <= FITS_BESIDE_PREVIEW ? (
    <Row gap={12} align="flex-start">
      {picture}
      <Text colour="ink" grow>
        {text}
      </Text>
    </Row>
  ) : (
    <>
      <Text colour="ink">{text}</Text>
      {picture}
    </>
  );
}

export function Exchange({thread, answer, isOpen}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const navigation = useNavigation();
  const now = useNow();
  const {id, designer, designerId, text} = answer;
  const isCustomer = thread.standing === 'customer';
  const name = designerNameOr(t, designer?.displayName);
  const reportOption = useReportOption('answer', id);
  const options = [
    text && reportOption,
    useBlockOption(designerId, designer?.displayName),
  ];
  const followUps = [...answer.suggestions, ...answer.messages].sort(
    (a, b) => toMillis(a.createdAt) - toMillis(b.createdAt),
  );
  const mayAdd = !isCustomer && isOpen && text !== null;

  return (
    <>
      <Row gap={0} style={isCustomer && styles.withMenu}>
        <Stack grow>
          <Tap
            disabled={!designer}
            onPress={() => navigation.navigate('Designer', {id: designerId})}>
            <MediaRow
              photoUrl={designer?.photoUrl}
              icon="person-outline"
              photoWidth={33}
              title={name}
              lines={[
                dotted([
                  designer?.salonName,
                  format.ago(answer.createdAt, now),
                ]),
              ]}
              end={designer && <RatingBadge of={designer} />}
            />
          </Tap>
        </Stack>
        {isCustomer && (
          <MoreButton title={name} size={18} colour="quiet" options={options} />
        )}
      </Row>
      <AnswerBody answer={answer} />
      <PreviewProgress thread={thread} answer={answer} mayStart={mayAdd} />
      {followUps.map(item =>
        item.times ? (
          <SuggestionCard
            key={item.id}
            suggestion={item}
            designerId={designerId}
            isCustomer={isCustomer}
          />
        ) : (
          <Bubble key={item.id} message={item} />
        ),
      )}
      {mayAdd && (
        <Button
          small
          kind="tinted"
          icon="calendar-outline"
          label={t('consult.suggest')}
          onPress={() => open(SuggestionSheet, {answerId: id})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withMenu: {marginRight: -10},
  mine: {justifyContent: 'flex-end'},
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colours.ground,
  },
  myBubble: {backgroundColor: colours.brandTint},
});
