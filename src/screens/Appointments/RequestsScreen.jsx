import {toMillis} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {BookingCard} from '../../components/bookings/BookingCard.jsx';
import {useDesignerActions} from '../../components/bookings/useDesignerActions.js';
import {Button} from '../../components/controls/Button.jsx';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useTabs} from '../../hooks/useTabs.js';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';
import {useDesignerBookingsInfiniteQuery} from '../../queries/bookings.js';

function WaitingRequest({item: booking, mostUrgentId}) {
  const {t, format} = useWords();
  const now = useNow();
  const {confirm, decline} = useDesignerActions(booking);
  return (
    <BookingCard item={booking}>
      {booking.note ? (
        <Card filled>
          <Text>{booking.note}</Text>
        </Card>
      ) : null}
      <Hint
        icon="hourglass-outline"
        text={t('appointment.lapsesIn', {
          span: format.span(toMillis(booking.respondBy) - now),
          when: format.dayTime(booking.respondBy),
        })}
      />
      <Columns gap={8}>
        <Button
          small
          kind="caution"
          label={t('appointment.decline')}
          onPress={decline}
        />
        <Button
          small
          kind={booking.id === mostUrgentId ? 'main' : 'tinted'}
          label={t('appointment.confirm')}
          onPress={confirm}
        />
      </Columns>
    </BookingCard>
  );
}

function Visit({item: booking}) {
  const {t} = useWords();
  const {isDue, complete} = useDesignerActions(booking);
  return (
    <BookingCard item={booking}>
      {isDue && (
        <Button
          small
          kind="tinted"
          label={t('appointment.complete')}
          onPress={complete}
        />
      )}
    </BookingCard>
  );
}

export function RequestsScreen() {
  const {t} = useWords();
  const tabs = useTabs(['pending', 'upcoming', 'past']);
  const navigation = useNavigation();
  const view = tabs.value;
  const query = useDesignerBookingsInfiniteQuery({view});
  return (
    <Screen isTab title={t('tabs.Requests')} actions={<NoticeBell />}>
      <TabStrip {...tabs} labelOf={name => t(`appointment.views.${name}`)} />
      <QueryList
        key={view}
        query={query}
        Item={view === 'pending' ? WaitingRequest : Visit}
        itemProps={{mostUrgentId: query.currentData?.pages[0].items[0]?.id}}
        skeleton="paragraphs"
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t(`appointment.none.${view}`)}
            text={t('appointment.noRequestsHint')}
            action={{
              kind: 'tinted',
              label: t('appointment.openPortfolio'),
              onPress: () => openTab(navigation, 'Portfolio', {tab: 'works'}),
            }}
          />
        }
      />
    </Screen>
  );
}
