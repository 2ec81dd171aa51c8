import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useWords} from '../../hooks/useWords.js';
import {tagText} from '../../i18n/phrases.js';
import {PhotoMark, PhotoRibbon} from '../photos/OnPhoto.jsx';
import {PictureTile} from './PictureTile.jsx';
import {SaveLookButton} from './SaveLookButton.jsx';
import {lookOfStyle} from './useLookToggle.js';

function reasonText(t, {tags: [tag, ...others], fitsGender}) {
  if (!tag) {
    return fitsGender ? t('styles.fitsProfile') : t('styles.trending');
  }
  // "Low volume" can follow "Suits" as it is; "Fine" must become "fine hair".
  const trait = t(`styles.kindsOfHair.${tag.split(':')[1]}`, {
    defaultValue: tagText(t, tag).toLowerCase(),
  });
  return others.length > 0
    ? t('styles.suitsMany', {trait, more: others.length})
    : t('styles.suitsOne', {trait});
}

export const StyleTile = memo(({item: style, width, ribbon, opensVideo}) => {
  const {t, language} = useWords();
  const navigation = useNavigation();
  return (
    <PictureTile
      title={titleOf(style, language)}
      line={
        style.why
          ? reasonText(t, style.why)
          : TYPE_NAMES[style.category][language]
      }
      url={style.imageUrl}
      width={width}
      mark={
        opensVideo ? (
          <PhotoMark icon="play" />
        ) : (
          ribbon && <PhotoRibbon label={ribbon} />
        )
      }
      action={
        !opensVideo && <SaveLookButton onPhoto look={lookOfStyle(style)} />
      }
      onPress={() =>
        navigation.navigate(opensVideo ? 'Video' : 'Style', {id: style.id})
      }
    />
  );
});
