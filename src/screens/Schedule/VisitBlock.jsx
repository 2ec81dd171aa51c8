import {isLive, namesOf} from '@gyeol/domain/booking';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDesignerActions} from '../../components/bookings/useDesignerActions.js';
import {Button} from '../../components/controls/Button.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dayAgoText, dotted, visitText} from '../../i18n/phrases.js';
import {colours, radii} from '../../theme/index.js';

const GROUNDS = {
  pending: 'actionTint',
  confirmed: 'brandTint',
  completed: 'ground',
  no_show: 'cautionTint',
};

export function VisitBlock({booking, caution, isShort, isLong, isNarrow}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const {isDue, complete} = useDesignerActions(booking);
  const {id, status, look} = booking;
  const title = dotted([booking.customerName, namesOf(booking.services)]);
  const state =
    {
      pending: t('booking.waitingForYou'),
      confirmed: visitText(t, booking.visitNumber),
      completed: booking.recordId && t('schedule.recordSaved'),
    }[status] ?? t(`booking.states.${status}`);

  return (
    <Row
      gap={0}
      align="flex-start"
      role="article"
      aria-label={title}
      style={[styles.block, {backgroundColor: colours[GROUNDS[status]]}]}>
      <Tap
        onPress={() => navigation.navigate('Appointment', {id})}
        style={[styles.details, isShort && styles.short]}>
        <Stack grow gap={0}>
          <Text kind="strong" lines={isLong ? 3 : 1}>
            {title}
          </Text>
          <Text kind="small" colour="body" lines={1}>
            {dotted([
              format.timeRange(booking.startsAt, booking.endsAt),
              state,
            ])}
          </Text>
          {caution && !isShort && (
            <Row wrap gap={4} style={styles.cautions}>
              {caution.hasAllergyNote && (
                <Tag
                  tone="caution"
                  icon="alert-circle"
                  label={t('hair.allergyNote')}
                />
              )}
              {caution.bleachedOn && (
                <Tag
                  tone="caution"
                  icon="alert-circle"
                  label={t('schedule.bleached', {
                    ago: dayAgoText(format, caution.bleachedOn, now),
                  })}
                />
              )}
            </Row>
          )}
        </Stack>
        {caution && isShort && (
          <Icon name="alert-circle" size={18} colour="caution" />
        )}
        {status === 'completed' && (
          <Icon name="checkmark-circle" size={18} colour="brand" />
        )}
        {isLive(booking) &&
          look?.imageUrl &&
          !isDue &&
          !isShort &&
          !isNarrow && <Photo url={look.imageUrl} width={51} size="thumb" />}
      </Tap>
      {isDue && !isNarrow && (
        <View style={!isShort && styles.action}>
          <Button small label={t('appointment.complete')} onPress={complete} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  block: {flex: 1, overflow: 'hidden', borderRadius: radii.control},
  details: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  short: {paddingVertical: 3},
  cautions: {marginTop: 6},
  action: {paddingTop: 10, paddingRight: 10},
});
