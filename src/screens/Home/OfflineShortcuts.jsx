import {useNavigation} from '@react-navigation/native';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useWords} from '../../hooks/useWords.js';

// Each is [icon, words, screen, tab].
const SHORTCUTS = [
  ['bookmark-outline', 'myStyle.wannabe', 'MyStyle', 'lookbook'],
  ['time-outline', 'myStyle.tabs.history', 'MyStyle', 'history'],
  ['calendar-outline', 'appointment.mine', 'Bookings', 'upcoming'],
];

export function OfflineShortcuts() {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <Section
      large
      title={t('styles.onThisPhone')}
      note={t('styles.backOnline')}>
      <Card gap={0}>
        {SHORTCUTS.map(([icon, words, screen, tab]) => (
          <MenuRow
            key={tab}
            icon={icon}
            label={t(words)}
            onPress={() => navigation.navigate(screen, {tab})}
          />
        ))}
      </Card>
    </Section>
  );
}
