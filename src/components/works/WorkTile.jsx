import {useNavigation, useRoute} from '@react-navigation/native';
import {memo} from 'react';
import {useWords} from '../../hooks/useWords.js';
import {Tap} from '../controls/Tap.jsx';
import {PhotoMark, PhotoRibbon} from '../photos/OnPhoto.jsx';
import {Photo} from '../photos/Photo.jsx';

const WorkTile = memo(({item: work, onPress}) => {
  const {t} = useWords();
  const navigation = useNavigation();
  const {date} = useRoute().params ?? {};
  const label = work.isVerified
    ? `${work.title}, ${t('work.verified')}`
    : work.title;
  return (
    <Tap
      label={label}
      onPress={() =>
        onPress
          ? onPress(work)
          : navigation.push('Work', {id: work.id, ...(date && {date})})
      }>
      <Photo url={work.imageUrl}>
        {work.isVerified && (
          <PhotoMark icon="shield-checkmark" colour="brand" />
        )}
        {work.moderation !== 'visible' && (
          <PhotoRibbon label={t('work.hidden')} />
        )}
      </Photo>
    </Tap>
  );
});

export const WORK_GRID = {Item: WorkTile, columns: 3, gap: 4, skeleton: 'grid'};
