import {dayOf, toMillis} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus.js';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';
import {useDayQuery} from '../../queries/schedule.js';
import {BlockSheet} from './BlockSheet.jsx';
import {DayTimeline} from './DayTimeline.jsx';
import {layOutDay} from './lay-out-day.js';
import {VerificationStatus} from './VerificationStatus.jsx';
import {WeekStrip} from './WeekStrip.jsx';

function RequestsBanner({requests: {count, firstDeadline}}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  return (
    count > 0 && (
      <Stack gutter style={styles.requests}>
        <Banner
          tone="waiting"
          icon="time-outline"
          text={t('schedule.requestsWaiting', {
            count,
            span: format.span(toMillis(firstDeadline) - now),
          })}
          onPress={() => openTab(navigation, 'Requests', {tab: 'pending'})}
        />
      </Stack>
    )
  );
}

function Diary() {
  const {t, format} = useWords();
  const open = useOverlays();
  const navigation = useNavigation();
  const today = dayOf(useNow());
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const query = useDayQuery({date});
  useRefetchOnFocus(query);

  const actions = (
    <>
      <Link
        inHeader
        label={t('schedule.hours')}
        onPress={() => navigation.navigate('Hours')}
      />
      <IconButton
        icon="add"
        size={28}
        label={t('schedule.block')}
        onPress={() =>
          open(BlockSheet, {
            date,
            freeMinutes:
              query.currentData && layOutDay(query.currentData).freeMinutes,
          })
        }
      />
    </>
  );
  return (
    <Screen isTab title={format.longDay(date)} actions={actions}>
      <WeekStrip
        date={date}
        today={today}
        onChange={day => setPicked(day === today ? null : day)}
      />
      <Divider />
      <Loaded query={query} skeleton="calendar">
        {day => (
          <>
            <RequestsBanner requests={day.requests} />
            <DayTimeline day={day} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function ScheduleScreen() {
  const {t} = useWords();
  return useAccount().verificationStatus === 'approved' ? (
    <Diary />
  ) : (
    <Screen isTab title={t('console.verification')} actions={<NoticeBell />}>
      <VerificationStatus />
    </Screen>
  );
}

const styles = StyleSheet.create({requests: {paddingTop: 8, paddingBottom: 4}});
