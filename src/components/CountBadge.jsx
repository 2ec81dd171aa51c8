import {StyleSheet, View} from 'react-native';
import {colours, radii} from '../theme/index.js';
import {Text} from './Text.jsx';

// Sits at the top right of the icon in the middle of its parent.
export function CountBadge({count}) {
  return (
    count > 0 && (
      <View style={styles.badge}>
        <Text kind="smallStrong" colour="white" maxFontSizeMultiplier={1}>
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    left: '50%',
    marginLeft: 3,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colours.caution,
  },
});
