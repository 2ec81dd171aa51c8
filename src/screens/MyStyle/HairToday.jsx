import {roughSpan} from '@gyeol/domain/format';
import {lastDates} from '@gyeol/domain/hair-profile';
import {DAY, dayOf, daysBetween} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Link} from '../../components/controls/Link.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';

const TYPES = ['cut', 'colour', 'perm', 'bleach'];

function HowLongAgo({day}) {
  const {t, format} = useWords();
  const now = useNow();
  const days = day && daysBetween(day, dayOf(now));
  if (!days) {
    return (
      <Text kind="name" colour="white">
        {day ? format.nearDay(day, now) : '–'}
      </Text>
    );
  }
  const {count, unit} = roughSpan(days * DAY);
  return (
    <Text kind="small" colour="brandTint">
      <Text kind="name" colour="white">
        {t(`myStyle.spans.${unit}`, {value: count})}
      </Text>{' '}
      {t('myStyle.ago')}
    </Text>
  );
}

export function HairToday({treatments}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const latest = lastDates(treatments);
  return (
    <Wash tone="brand">
      <Row spread style={styles.top}>
        <Text kind="name" colour="white" shrink>
          {t('myStyle.hairToday')}
        </Text>
        <Link
          colour="white"
          icon="expand-outline"
          label={t('myStyle.showInSalon')}
          onPress={() => navigation.navigate('SalonCard')}
        />
      </Row>
      <Columns>
        {TYPES.map(type => (
          <Stack key={type} gap={0}>
            <Text kind="small" colour="brandTint">
              {t(`hair.treatments.${type}`)}
            </Text>
            <HowLongAgo day={latest[type]} />
          </Stack>
        ))}
      </Columns>
    </Wash>
  );
}

const styles = StyleSheet.create({top: {marginVertical: -8}});
