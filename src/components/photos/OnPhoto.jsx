import {StyleSheet, View} from 'react-native';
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
  ribbon: {borderTopLeftRadius: 0, borderBottomLeftRadius: 0},
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.white,
  },
});
