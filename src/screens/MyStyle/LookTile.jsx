import {photoIdOf} from '@gyeol/domain/photos';
import {LOOKBOOK_NOTE} from '@gyeol/domain/saved';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {PromptSheet} from '../../components/overlays/PromptSheet.jsx';
import {PhotoRibbon} from '../../components/photos/OnPhoto.jsx';
import {DeleteLookSheet} from '../../components/styles/DeleteLookSheet.jsx';
import {PictureTile} from '../../components/styles/PictureTile.jsx';
import {useDevice} from '../../hooks/useDevice.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {linkTo} from '../../navigation/links.js';
import {lookDeleted, lookSaved} from '../../store/lookbook-queue.js';

export function lookTitle({t, language}, item) {
  if (!item.imageUrl) {
    return t('myStyle.unavailable');
  }
  return titleOf(item, language) ?? t('myStyle.ownPicture');
}

// Where a look was saved from. Her own pictures have no such place.
function sourceOf({styleId, portfolioItemId}) {
  if (styleId) {
    return {screen: 'Style', id: styleId, link: linkTo(`styles/${styleId}`)};
  }
  return (
    portfolioItemId && {
      screen: 'Work',
      id: portfolioItemId,
      link: linkTo(`works/${portfolioItemId}`),
    }
  );
}

export function LookTile({item, onShow}) {
  const words = useWords();
  const {t} = words;
  const open = useOverlays();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {share, files} = useDevice();
  const {id, note, imageUrl} = item;
  const title = lookTitle(words, item);
  const source = sourceOf(item);

  const editNote = () =>
    open(PromptSheet, {
      title,
      label: t('common.note'),
      rule: LOOKBOOK_NOTE,
      initial: note,
      action: t('common.save'),
      worksOffline: true,
      onSubmit: text => dispatch(lookSaved({id, note: text})),
    });
  const shareLook = async () =>
    share({
      message: [title, note, source?.link].filter(Boolean).join('\n'),
      fileUri: await files.find(photoIdOf(imageUrl)),
    });
  const uses = [
    source && {
      icon: 'open-outline',
      label: t(`myStyle.sources.${source.screen}`),
      onPress: () => navigation.navigate(source.screen, {id: source.id}),
    },
    {
      icon: 'create-outline',
      label: note ? t('myStyle.editNote') : t('myStyle.addNote'),
      onPress: editNote,
    },
    !item.isPending && {
      icon: 'chatbubbles-outline',
      label: t('myStyle.askAbout'),
      onPress: () =>
        navigation.navigate('NewConsultation', {lookbookItemId: id}),
    },
    {icon: 'share-outline', label: t('common.share'), onPress: shareLook},
  ];
  const remove = {
    icon: 'trash-outline',
    colour: 'caution',
    label: t('common.delete'),
    onPress: () =>
      open(DeleteLookSheet, {onConfirm: () => dispatch(lookDeleted(id))}),
  };

  return (
    <PictureTile
      title={title}
      line={note}
      url={imageUrl}
      mark={item.isPending && <PhotoRibbon label={t('myStyle.pending')} />}
      action={
        <MoreButton
          onPhoto
          title={title}
          options={[...(imageUrl ? uses : []), remove]}
        />
      }
      onPress={() => onShow(id)}
    />
  );
}
