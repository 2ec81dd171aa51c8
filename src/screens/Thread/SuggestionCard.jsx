import {suggestionStateOf} from '@gyeol/domain/consultations';
import {HOUR, toMillis} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Chip} from '../../components/controls/Chip.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {colours} from '../../theme/index.js';

export function SuggestionCard({suggestion, designerId, isCustomer}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const [picked, setPicked] = useState(null);
  const {id, service, serviceId, price, times, bookingId} = suggestion;
  const state = suggestionStateOf(suggestion, now);
  const free =
    state === 'open'
      ? times.filter(({isFree}) => isFree).map(({startsAt}) => startsAt)
      : [];
  const chosen = free.includes(picked) ? picked : free[0];
  const title = t('consult.suggested');

  return (
    <Card
      role="group"
      aria-label={title}
      style={state === 'open' && styles.open}>
      <Row spread>
        <Text kind="overline">{title}</Text>
        <Text kind="small">
          {t(`consult.suggestionStates.${state}`, {
            hours: Math.max(
              1,
              Math.round((toMillis(suggestion.expiresAt) - now) / HOUR),
            ),
          })}
        </Text>
      </Row>
      <Row wrap gap={6}>
        <Text kind="name" grow>
          {service.name}
        </Text>
        {price < service.price && (
          <Text kind="small" struck>
            {format.won(service.price)}
          </Text>
        )}
        <Text kind="heading">{format.won(price)}</Text>
      </Row>
      <Columns gap={8}>
        {times.map(({startsAt}) => (
          <Chip
            key={startsAt}
            role="radio"
            solid
            label={format.nearDayTime(startsAt, now)}
            isOn={isCustomer && startsAt === chosen}
            disabled={!free.includes(startsAt)}
            onPress={isCustomer ? () => setPicked(startsAt) : undefined}
          />
        ))}
      </Columns>
      {state === 'open' && !chosen && (
        <Hint
          text={
            isCustomer ? t('consult.timesGone') : t('consult.yourTimesGone')
          }
        />
      )}
      {isCustomer && state === 'open' && (
        <Button
          label={t('designer.book')}
          disabled={!chosen}
          onPress={() =>
            navigation.navigate('Booking', {
              designerId,
              serviceIds: serviceId,
              suggestionId: id,
              startsAt: chosen,
              price,
            })
          }
        />
      )}
      {bookingId && (
        <Button
          small
          kind="tinted"
          label={t('consult.seeBooking')}
          onPress={() => navigation.navigate('Appointment', {id: bookingId})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({open: {borderColor: colours.brand}});
