import {StyleSheet, View} from 'react-native';
import {Tap} from '../controls/Tap.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Photo} from '../photos/Photo.jsx';
import {Text} from '../Text.jsx';

// `mark` lies on the picture, and `action` is a button in its corner.
// Without a `url`, the tile stands for something that is no longer available.
export function PictureTile({title, line, url, width, mark, action, onPress}) {
  return (
    <Stack gap={2} role="article" aria-label={title} style={{width}}>
      <View style={styles.picture}>
        <Tap label={title} disabled={!url} onPress={onPress}>
          <Photo url={url} icon="eye-off-outline">
            {mark}
          </Photo>
        </Tap>
        {action}
      </View>
      <Text kind="strong" lines={2}>
        {title}
      </Text>
      {line ? (
        <Text kind="small" lines={3}>
          {line}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({picture: {marginBottom: 4}});
