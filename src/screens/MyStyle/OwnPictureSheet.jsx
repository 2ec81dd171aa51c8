import {privatePhotoUrl} from '@gyeol/domain/photos';
import {LOOKBOOK_NOTE} from '@gyeol/domain/saved';
import {useDispatch} from 'react-redux';
import {v4 as uuid} from 'uuid';
import {FormSheet} from '../../components/forms/FormSheet.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {photoIdField} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {lookSaved} from '../../store/lookbook-queue.js';

export function OwnPictureSheet({onClose}) {
  const {t} = useWords();
  const dispatch = useDispatch();
  const form = useForm({
    initial: {photoId: [], note: ''},
    rules: {photoId: photoIdField({required: true}), note: LOOKBOOK_NOTE},
    onSubmit(values) {
      dispatch(
        lookSaved({
          ...values,
          id: uuid(),
          imageUrl: privatePhotoUrl(values.photoId),
        }),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('myStyle.addOwn')}
      action={t('myStyle.save')}
      onClose={onClose}>
      <PhotoField
        form={form}
        name="photoId"
        label={t('myStyle.picture')}
        hint={t('myStyle.pictureHint')}
      />
      <TextField form={form} name="note" label={t('common.optionalNote')} />
    </FormSheet>
  );
}
