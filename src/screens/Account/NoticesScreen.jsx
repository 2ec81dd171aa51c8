import {NOTICES, wordNotice} from '@gyeol/domain/notices/index';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {IconTile} from '../../components/IconTile.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList, itemsOf} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {openTab} from '../../navigation/links.js';
import {
  useMarkNoticesReadMutation,
  useNoticesInfiniteQuery,
} from '../../queries/notices.js';
import {colours} from '../../theme/index.js';

// For each kind of subject: its icon, and how to open it.
const SUBJECTS = {
  booking: [
    'calendar-outline',
    (navigation, id) => navigation.navigate('Appointment', {id}),
  ],
  record: [
    'document-text-outline',
    (navigation, id) => navigation.navigate('Record', {id}),
  ],
  review: [
    'star-outline',
    (navigation, id) => navigation.navigate('Review', {id}),
  ],
  consultation: [
    'chatbubbles-outline',
    (navigation, id) => navigation.navigate('Thread', {id}),
  ],
  verification: [
    'ribbon-outline',
    navigation => openTab(navigation, 'Schedule'),
  ],
  content: [
    'shield-outline',
    navigation => navigation.navigate('Legal', {page: 'guidelines'}),
  ],
  ticket: ['mail-outline', navigation => navigation.navigate('Contact')],
  reports: ['flag-outline', navigation => openTab(navigation, 'Reports')],
};

function Notice({item: notice}) {
  const {t, format, language} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const {title, body} = wordNotice(notice, language);
  const [icon, openSubject] = SUBJECTS[NOTICES[notice.kind].subject];
  return (
    <Card
      onPress={() => openSubject(navigation, notice.subjectId)}
      style={!notice.readAt && styles.unread}>
      <Row gap={12} align="flex-start">
        <IconTile icon={icon} tone={notice.readAt ? 'quiet' : 'solid'} />
        <Stack grow gap={2}>
          <Text kind="strong">{title}</Text>
          <Text>{body}</Text>
          <Text kind="small">
            {dotted([
              !notice.readAt && t('consult.unread'),
              format.ago(notice.createdAt, now),
            ])}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function NoticesScreen() {
  const {t} = useWords();
  const {role} = useAccount();
  const query = useNoticesInfiniteQuery();
  const [markRead] = useMarkNoticesReadMutation();
  const upTo = itemsOf(query.data)?.find(notice => !notice.readAt)?.createdAt;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (upTo && isFocused) {
      markRead({upTo});
    }
  }, [upTo, isFocused, markRead]);
  return (
    <Screen title={t('account.notices')}>
      <QueryList
        query={query}
        Item={Notice}
        gap={8}
        skeleton="paragraphs"
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('account.noNotices')}
            text={
              role === 'admin'
                ? t('moderation.noNoticesHint')
                : t('account.noNoticesHint')
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unread: {backgroundColor: colours.brandMist, borderColor: colours.brandTint},
});
