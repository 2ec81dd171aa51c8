import {MOST_RECORD_PHOTOS, OWN_NOTE} from '@gyeol/domain/hair-records';
import {FormSheet} from '../../components/forms/FormSheet.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {
  entriesOf,
  photoIdsField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {useAnnotateRecordMutation} from '../../queries/records.js';

export function OwnNoteSheet({
  record: {id, ownNote, ownPhotoUrls},
  title,
  onClose,
}) {
  const {t} = useWords();
  const [annotate] = useAnnotateRecordMutation();
  const form = useForm({
    initial: {ownNote, ownPhotoIds: entriesOf(ownPhotoUrls)},
    rules: {ownNote: OWN_NOTE, ownPhotoIds: photoIdsField()},
    onSubmit: values =>
      annotate({...values, id})
        .unwrap()
        .then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={title}
      action={t('common.save')}
      onClose={onClose}>
      <TextField form={form} name="ownNote" label={t('common.note')} />
      <PhotoField
        form={form}
        name="ownPhotoIds"
        max={MOST_RECORD_PHOTOS}
        label={t('photos.photos')}
      />
    </FormSheet>
  );
}
