import {addDays, weekdayOf} from '@gyeol/domain/korean-time';
import {createContext, useContext, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useWords} from '../../hooks/useWords.js';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';
import {DayButton} from './DayButton.jsx';
import {IconButton} from './IconButton.jsx';

const NO_WEEK_PADDING = {weekVerticalMargin: 0};

const monthOf = day => day?.slice(0, 7);

const CalendarContext = createContext(null);

function MonthHeader({month, addMonth}) {
  const {min, max} = useContext(CalendarContext);
  const {t, format} = useWords();
  const shown = month.toString('yyyy-MM');
  return (
    <>
      <Row gap={0}>
        <Text kind="heading" grow>
          {format.month(`${shown}-01`)}
        </Text>
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('common.previousMonth')}
          disabled={shown <= monthOf(min)}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('common.nextMonth')}
          disabled={shown >= monthOf(max)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {format.weekdays.map(name => (
          <Text key={name} kind="small" centred grow>
            {name}
          </Text>
        ))}
      </Row>
    </>
  );
}

function Day({date: {dateString: day}}) {
  const {
    value,
    until = value,
    min,
    max,
    isOpen,
    onChange,
  } = useContext(CalendarContext);
  const sunday = addDays(day, -weekdayOf(day));
  // A week with nothing to pick would only push what follows off the screen.
  if (addDays(sunday, 6) < min || sunday > max) {
    return null;
  }
  const isOutside = day < min || day > max;
  return (
    <DayButton
      day={day}
      isOn={day >= value && day <= until}
      disabled={isOutside || isOpen?.(day) === false}
      onPress={() => onChange(day)}
    />
  );
}

// Takes `value`, `min`, `max`, `isOpen(day)`, `onChange`, and `until` for a range.
export function DayCalendar(props) {
  const [firstShown] = useState(props.value ?? props.min ?? props.max);
  return (
    <CalendarContext value={props}>
      <Calendar
        current={firstShown}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={NO_WEEK_PADDING}
        style={styles.calendar}
      />
    </CalendarContext>
  );
}

const styles = StyleSheet.create({calendar: {paddingLeft: 0, paddingRight: 0}});
