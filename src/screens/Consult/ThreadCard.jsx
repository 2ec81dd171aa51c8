import {regionName} from '@gyeol/domain/regions';
import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {ThreadStatusTag} from '../../components/ThreadStatusTag.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted} from '../../i18n/phrases.js';

export function ThreadCard({item: thread}) {
  const {t, format, language} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const isCustomer = useAccount().role === 'customer';
  const {id, isUnread, photoCount, answerCount} = thread;
  const audience = thread.isOpenToAll
    ? t('consult.toAll')
    : t('consult.toOne', {name: designerNameOr(t, thread.designerName)});
  return (
    <Card gap={6} onPress={() => navigation.navigate('Thread', {id})}>
      <Row gap={6}>
        <Text kind="smallStrong" colour="body" grow lines={1}>
          {isCustomer
            ? audience
            : dotted([
                thread.customerName,
                regionName(thread.regionCode, language),
              ])}
        </Text>
        {isUnread && <Tag tone="caution" bold label={t('consult.unread')} />}
        <ThreadStatusTag status={thread.status} />
      </Row>
      <Text kind={isUnread ? 'name' : 'lead'} lines={3}>
        {thread.question}
      </Text>
      <Text kind="small">
        {dotted([
          format.ago(thread.activeAt ?? thread.createdAt, now),
          photoCount > 0 && t('consult.photoCount', {count: photoCount}),
          t('consult.answers', {count: answerCount}),
        ])}
      </Text>
    </Card>
  );
}
