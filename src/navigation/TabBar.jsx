import {dayOf} from '@gyeol/domain/korean-time';
import {StyleSheet} from 'react-native';
import {Tap} from '../components/controls/Tap.jsx';
import {CountBadge} from '../components/CountBadge.jsx';
import {Icon} from '../components/Icon.jsx';
import {Row} from '../components/layout/Row.jsx';
import {Text} from '../components/Text.jsx';
import {useAccount} from '../hooks/useAccount.js';
import {useNow} from '../hooks/useNow.js';
import {useWords} from '../hooks/useWords.js';
import {useUnreadThreadsQuery} from '../queries/consultations.js';
import {useDayQuery} from '../queries/schedule.js';
import {colours} from '../theme/index.js';
import {TABS} from './tab-screens.js';

function useBadgeCounts(role) {
  const today = dayOf(useNow());
  const threads = useUnreadThreadsQuery(undefined, {skip: role === 'admin'});
  const day = useDayQuery({date: today}, {skip: role !== 'designer'});
  return {Consult: threads.data?.count, Requests: day.data?.requests.count};
}

export function TabBar({state, navigation, insets}) {
  const {t} = useWords();
  const {role} = useAccount();
  const counts = useBadgeCounts(role);
  return (
    <Row
      gap={0}
      role="tablist"
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name, params}, index) => {
        const isActive = index === state.index;
        const [, , icon] = TABS[role][name];
        const colour = isActive ? 'brand' : 'quiet';
        const label = t(`tabs.${name}`);
        return (
          <Tap
            key={key}
            role="tab"
            label={
              counts[name]
                ? t('common.withNew', {label, count: counts[name]})
                : label
            }
            aria-selected={isActive}
            onPress={() => {
              navigation.emit({type: 'tabPress', target: key});
              navigation.navigate(name, params);
            }}
            style={styles.tab}>
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={24}
              colour={colour}
            />
            <Text
              kind={isActive ? 'smallStrong' : 'small'}
              colour={colour}
              lines={1}
              maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
            <CountBadge count={counts[name]} />
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.white,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
});
