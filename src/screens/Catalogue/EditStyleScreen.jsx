import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {HAIR_TAGS, MOST_STYLE_PHOTOS, STYLE_FIELDS} from '@gyeol/domain/styles';
import {useRef} from 'react';
import {useDispatch} from 'react-redux';
import {Link} from '../../components/controls/Link.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {Field} from '../../components/forms/Field.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {PickerBox} from '../../components/forms/PickerBox.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {
  entriesOf,
  photoIdsField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {usePhotoPicker} from '../../components/photos/usePhotoPicker.js';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {StyleTagsField} from '../../components/works/StyleTagsField.jsx';
import {filledFrom, useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {tagText} from '../../i18n/phrases.js';
import {api} from '../../queries/api.js';
import {sendFile} from '../../queries/media.js';
import {
  useAddStyleMutation,
  useCatalogueStyleQuery,
  useEditStyleMutation,
  useRetireStyleMutation,
} from '../../queries/moderation.js';

const BLANK = {
  title: '',
  titleKo: '',
  description: '',
  descriptionKo: '',
  category: null,
  genderFit: 'any',
  tags: [],
  styleTags: [],
};

function RetireButton({style: {id, retiredAt}}) {
  const {t} = useWords();
  const open = useOverlays();
  const [retireStyle] = useRetireStyleMutation();
  const flip = () => retireStyle({id, isRetired: !retiredAt}).unwrap();
  const confirm = () =>
    open(ConfirmSheet, {
      title: t('catalogue.retireTitle'),
      body: t('catalogue.retireBody'),
      action: t('catalogue.retire'),
      isDestructive: true,
      onConfirm: flip,
    });
  return retiredAt ? (
    <Link inHeader label={t('catalogue.restore')} onPress={flip} />
  ) : (
    <Link
      inHeader
      colour="caution"
      label={t('catalogue.retire')}
      onPress={confirm}
    />
  );
}

function StyleForm({style}) {
  const {t, language} = useWords();
  const dispatch = useDispatch();
  const finish = useSavedAndBack();
  const {pickVideo} = usePhotoPicker();
  const [addStyle] = useAddStyleMutation();
  const [editStyle] = useEditStyleMutation();
  // If the video is refused, trying again must not add the style a second time.
  const savedId = useRef(style?.id);
  const form = useForm({
    initial: {
      ...filledFrom(style, BLANK),
      photoIds: entriesOf(style?.photoUrls ?? []),
      video: null,
    },
    rules: {...STYLE_FIELDS, photoIds: photoIdsField({required: true})},
    async onSubmit({video, ...values}) {
      const request = savedId.current
        ? editStyle({...values, id: savedId.current})
        : addStyle(values);
      savedId.current = (await request.unwrap()).id;
      if (video) {
        await dispatch(
          sendFile({
            method: 'PUT',
            path: `/styles/${savedId.current}/video`,
            file: video,
          }),
        );
        dispatch(api.util.invalidateTags(['Style']));
      }
      await finish(request);
    },
  });
  const videoState =
    form.values.video?.name ?? (style?.videoUrl && t('catalogue.hasVideo'));

  return (
    <FormPage form={form} action={t('common.save')}>
      <PhotoField
        form={form}
        name="photoIds"
        max={MOST_STYLE_PHOTOS}
        label={t('photos.photos')}
        hint={t('catalogue.photosHint')}
      />
      <Field
        form={form}
        name="file"
        label={t('catalogue.video')}
        hint={t('catalogue.videoHint')}
        end={
          form.values.video && (
            <Link
              label={t('common.clear')}
              onPress={() => form.set('video', null)}
            />
          )
        }>
        <PickerBox
          label={t('catalogue.video')}
          value={videoState}
          placeholder={t('catalogue.chooseVideo')}
          onPress={() => pickVideo(file => form.set('video', file))}
        />
      </Field>
      {['title', 'titleKo', 'description', 'descriptionKo'].map(name => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={t(`catalogue.fields.${name}`)}
        />
      ))}
      <ChoiceField
        form={form}
        name="category"
        label={t('console.serviceType')}
        options={SERVICE_TYPES}
        labelOf={type => TYPE_NAMES[type][language]}
      />
      <ChoiceField
        form={form}
        name="genderFit"
        label={t('hair.gender')}
        options={STYLE_FIELDS.genderFit.choices}
        labelOf={fit => t(`styles.genderFits.${fit}`)}
      />
      <ChoiceField
        form={form}
        name="tags"
        label={t('styles.suits')}
        options={HAIR_TAGS}
        labelOf={tag => tagText(t, tag)}
      />
      <StyleTagsField form={form} />
    </FormPage>
  );
}

export function EditStyleScreen({route: {params}}) {
  const {t} = useWords();
  const id = params?.id;
  const query = useFresh(useCatalogueStyleQuery({id}, {skip: !id}));
  const style = shownDataOf(query);
  return (
    <Screen
      title={id ? t('catalogue.edit') : t('catalogue.add')}
      actions={style && <RetireButton style={style} />}>
      {id ? (
        <Loaded query={query} skeleton="page">
          {() => <StyleForm style={style} />}
        </Loaded>
      ) : (
        <StyleForm />
      )}
    </Screen>
  );
}
