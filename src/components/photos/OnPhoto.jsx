import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colours, radii} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Tag} from '../Tag.jsx';

// Places a label along a photo's foot, where it cannot cover a face.
function OnPhoto({side = 'right', children}) {
  return <View style={[styles.foot, styles[side]]}>{children}</View>;
}

export function PhotoLabel({label, icon}) {
  return (
    <OnPhoto>
      <Tag label={label} icon={icon} tone="white" bold style={styles.pill} />
    </OnPhoto>
  );
}

export function PhotoRibbon({label}) {
  return (
    <OnPhoto side="left">
      <Tag label={label} tone="solid" bold style={styles.ribbon} />
      <View style={styles.tail}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 8 22"
          preserveAspectRatio="none">
          <Path d="M0 0h8L1 11l7 11H0Z" fill={colours.brand} />
        </Svg>
      </View>
    </OnPhoto>
  );
}

export function PhotoMark({icon, colour = 'ink'}) {
  return (
    <OnPhoto>
      <View style={styles.disc}>
        <Icon name={icon} size={14} colour={colour} />
      </View>
    </OnPhoto>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    bottom: 8,
    maxWidth: '94%',
    pointerEvents: 'none',
  },
  left: {left: 0},
  right: {right: 6},
  pill: {borderRadius: radii.card},
  ribbon: {borderRadius: 0},
  tail: {position: 'absolute', top: 0, bottom: 0, right: -7, width: 8},
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.white,
  },
});
