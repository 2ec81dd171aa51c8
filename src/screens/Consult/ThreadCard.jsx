import {MOST_ANSWERS} from '@gyeol/domain/consultations';
import {regionName} from '@gyeol/domain/regions';
import {useNavigation} from '@react-navigation/native';
import {IconRow} from '../../components/IconTile.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {
  ThreadStatusTag,
  audienceText,
} from '../../components/ThreadStatusTag.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';

const OWN_DISTRICT = 0;

function Standing({thread: {isUnread, status, circle}, isOffered}) {
  const {t} = useWords();
  if (isOffered) {
    return (
      circle === OWN_DISTRICT && (
        <Tag icon="location" label={t('consult.nearYou')} />
      )
    );
  }
  return isUnread ? (
    <Tag tone="caution" bold label={t('consult.unread')} />
  ) : (
    <ThreadStatusTag status={status} />
  );
}

// `isOffered` is for an open question that the designer has not answered yet.
export function ThreadCard({item: thread, isOffered}) {
  const {t, format, language} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const isCustomer = useAccount().role === 'customer';
  const {id, isUnread, isOpenToAll, photoCount, answerCount} = thread;
  return (
    <Card gap={10} onPress={() => navigation.navigate('Thread', {id})}>
      <IconRow
        icon={isOpenToAll ? 'people-outline' : 'person-outline'}
        tone={isUnread ? 'solid' : 'brand'}
        title={isCustomer ? audienceText(t, thread) : thread.customerName}
        note={dotted([
          !isCustomer && regionName(thread.regionCode, language),
          format.ago(thread.activeAt ?? thread.createdAt, now),
        ])}
        end={<Standing thread={thread} isOffered={isOffered} />}
      />
      <Text kind={isUnread ? 'name' : 'lead'} lines={3}>
        {thread.question}
      </Text>
      <Row wrap gap={6}>
        {isCustomer || isOpenToAll ? (
          <Tag
            tone="quiet"
            icon="chatbubble-outline"
            label={
              isOffered
                ? t('consult.placesLeft', {count: MOST_ANSWERS - answerCount})
                : t('consult.answers', {count: answerCount})
            }
          />
        ) : (
          <Tag
            tone={answerCount ? 'quiet' : 'waiting'}
            icon="at"
            label={t('consult.askedYou')}
          />
        )}
        {photoCount > 0 && (
          <Tag
            tone="quiet"
            icon="image-outline"
            label={t('consult.photoCount', {count: photoCount})}
          />
        )}
      </Row>
    </Card>
  );
}
