import {useEffect, useEffectEvent, useState} from 'react';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';
import {useBusy} from '../../hooks/useBusy.js';
import {useDevice} from '../../hooks/useDevice.js';
import {useWords} from '../../hooks/useWords.js';
import {GUTTER, colours} from '../../theme/index.js';
import {Tap} from '../controls/Tap.jsx';
import {Columns, inRowsOf} from '../layout/Columns.jsx';
import {Sheet} from '../overlays/Sheet.jsx';
import {EmptyState} from '../states/EmptyState.jsx';
import {Skeleton} from '../states/Skeleton.jsx';
import {PhotoMark} from './OnPhoto.jsx';
import {Photo} from './Photo.jsx';

const COLUMNS = 3;

// `kind` is "photo" or "video".
export function GallerySheet({kind = 'photo', onPick, onClose}) {
  const {t} = useWords();
  const {gallery, permissions} = useDevice();
  const [roll, setRoll] = useState(null);
  const [loadMore] = useBusy(async () => {
    const page = await gallery
      .list({kind, cursor: roll?.nextCursor})
      // If the gallery cannot be read, the skeleton must still give way.
      .catch(problem => {
        setRoll(roll ?? {items: []});
        throw problem;
      });
    setRoll({...page, items: [...(roll?.items ?? []), ...page.items]});
  });
  const loadFirst = useEffectEvent(loadMore);
  useEffect(() => {
    loadFirst();
  }, []);

  const [pick, isOpening] = useBusy(async item => {
    const file = await gallery.open(item);
    if (file) {
      onPick(file);
      onClose();
    }
  });

  const renderRow = ({item: row}) => (
    <Columns count={COLUMNS}>
      {row.map(item => (
        <Tap key={item.id} label={item.name} onPress={() => pick(item)}>
          <Photo uri={item.uri}>
            {kind === 'video' && <PhotoMark icon="play" />}
          </Photo>
        </Tap>
      ))}
    </Columns>
  );

  return (
    <Sheet isTall title={t('photos.gallery')} onClose={onClose}>
      <FlatList
        data={inRowsOf(COLUMNS, roll?.items ?? [])}
        renderItem={renderRow}
        keyExtractor={([first]) => first.id}
        onEndReached={() => roll?.nextCursor && loadMore()}
        style={styles.list}
        contentContainerStyle={styles.grid}
        ListEmptyComponent={
          roll ? (
            <EmptyState
              icon="images-outline"
              title={t('photos.galleryEmpty')}
              text={t('photos.galleryEmptyHint')}
              action={{
                label: t('photos.openSettings'),
                onPress: permissions.openSettings,
              }}
            />
          ) : (
            <Skeleton shape="grid" />
          )
        }
      />
      {isOpening && (
        <ActivityIndicator
          size="large"
          color={colours.white}
          aria-label={t('common.loading')}
          style={[StyleSheet.absoluteFill, styles.veil]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  veil: {backgroundColor: colours.scrim},
  list: {flex: 1},
  grid: {gap: 4, padding: GUTTER},
});
