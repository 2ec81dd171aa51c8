import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {tagText} from '../../i18n/phrases.js';
import {Tap} from '../controls/Tap.jsx';
import {Stack} from '../layout/Stack.jsx';
import {PhotoMark, PhotoRibbon} from '../photos/OnPhoto.jsx';
import {Photo} from '../photos/Photo.jsx';
import {Text} from '../Text.jsx';
import {SaveLookButton} from './SaveLookButton.jsx';
import {lookOfStyle} from './useLookToggle.js';

function reasonText(t, {tags, fitsGender}) {
  if (tags.length > 0) {
    return t('styles.suitsYou', {
      traits: tags.map(tag => tagText(t, tag).toLowerCase()).join(', '),
    });
  }
  return fitsGender ? t('styles.fitsProfile') : t('styles.trending');
}

export const StyleTile = memo(({item: style, width, ribbon, opensVideo}) => {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const title = titleOf(style, language);
  return (
    <Stack gap={2} style={{width}}>
      <View style={styles.picture}>
        <Tap
          label={title}
          onPress={() =>
            navigation.navigate(opensVideo ? 'Video' : 'Style', {id: style.id})
          }>
          <Photo url={style.imageUrl}>
            {ribbon ? <PhotoRibbon label={ribbon} /> : null}
            {opensVideo && <PhotoMark icon="play" />}
          </Photo>
        </Tap>
        {!opensVideo && <SaveLookButton onPhoto look={lookOfStyle(style)} />}
      </View>
      <Text kind="strong" lines={2}>
        {title}
      </Text>
      <Text kind="small" lines={2}>
        {style.why
          ? reasonText(t, style.why)
          : TYPE_NAMES[style.category][language]}
      </Text>
    </Stack>
  );
});

const styles = StyleSheet.create({picture: {marginBottom: 4}});
