import {photoIdOf} from '@gyeol/domain/photos';
import {LOOKBOOK_NOTE} from '@gyeol/domain/saved';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Tap} from '../../components/controls/Tap.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {PromptSheet} from '../../components/overlays/PromptSheet.jsx';
import {PhotoRibbon} from '../../components/photos/OnPhoto.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {DeleteLookSheet} from '../../components/styles/DeleteLookSheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useDevice} from '../../hooks/useDevice.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {lookDeleted, lookSaved} from '../../store/lookbook-queue.js';

export function lookTitle({t, language}, item) {
  if (!item.imageUrl) {
    return t('myStyle.unavailable');
  }
  return titleOf(item, language) ?? t('myStyle.ownPicture');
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
      message: [title, note].filter(Boolean).join('\n'),
      fileUri: await files.find(photoIdOf(imageUrl)),
    });
  const uses = [
    {icon: 'create-outline', label: t('myStyle.editNote'), onPress: editNote},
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
    <Stack gap={4} role="article" aria-label={title}>
      <View>
        <Tap label={title} disabled={!imageUrl} onPress={() => onShow(id)}>
          <Photo url={imageUrl} icon="eye-off-outline">
            {item.isPending && <PhotoRibbon label={t('myStyle.pending')} />}
          </Photo>
        </Tap>
        <MoreButton
          onPhoto
          title={title}
          options={[...(imageUrl ? uses : []), remove]}
        />
      </View>
      <Text kind="strong" lines={2}>
        {title}
      </Text>
      {note ? (
        <Text kind="small" lines={3}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
