import {dayOf} from '@gyeol/domain/korean-time';
import {StyleSheet, View} from 'react-native';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {TOUCH_TARGET, colours, fonts} from '../../theme/index.js';
import {Text} from '../Text.jsx';
import {Tap} from './Tap.jsx';

export function DayButton({day, isOn, isFaint, disabled, onPress}) {
  const {format} = useWords();
  const isToday = day === dayOf(useNow());
  const restColour = (disabled && 'line') || (isFaint ? 'quiet' : 'ink');
  return (
    <Tap
      role="radio"
      label={format.day(day)}
      aria-checked={isOn}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.disc, isToday && styles.today, isOn && styles.on]}>
        <Text
          kind="lead"
          colour={isOn ? 'white' : restColour}
          struck={isFaint}
          style={styles.number}>
          {Number(day.slice(8))}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
  today: {borderWidth: 1, borderColor: colours.line},
  on: {borderColor: colours.brand, backgroundColor: colours.brand},
  number: {fontFamily: fonts.medium},
});
