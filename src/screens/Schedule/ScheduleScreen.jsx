import {dayOf, toMillis} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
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
import {VerificationStatus} from './VerificationStatus.jsx';
import {WeekStrip} from './WeekStrip.jsx';

function RequestsBanner({requests: {count, firstDeadline}}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  return (
    count > 0 && (
      <Banner
        tone="waiting"
        icon="time-outline"
        text={t('schedule.requestsWaiting', {
          count,
          span: format.span(toMillis(firstDeadline) - now),
        })}
        onPress={() => openTab(navigation, 'Requests', {tab: 'pending'})}
      />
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
        onPress={() => open(BlockSheet, {date})}
      />
    </>
  );
  return (
    <Screen isTab title={format.longDay(date)} actions={actions}>
      <WeekStrip
        date={date}
        today={today}
        week={query.data?.week}
        onChange={day => setPicked(day === today ? null : day)}
      />
      <Divider />
      <Loaded query={query} skeleton="calendar">
        {day => (
          <Body gap={16}>
            <View>
              <RequestsBanner requests={day.requests} />
            </View>
            <DayTimeline day={day} />
          </Body>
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
