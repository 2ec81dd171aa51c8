import {namesOf} from '@gyeol/domain/booking';
import {
  FORMULA_FIELDS,
  MOST_RECORD_PHOTOS,
  NEXT_VISIT_WEEKS,
  RECORD_FIELDS,
} from '@gyeol/domain/hair-records';
import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../components/Banner.jsx';
import {Chip} from '../../components/controls/Chip.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {
  entriesOf,
  photoIdField,
  photoIdsField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {filledFrom, useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {
  useAddRecordDetailsMutation,
  useRecordQuery,
} from '../../queries/records.js';
import {FormulaFields} from './FormulaFields.jsx';

const BLANK = {formulas: {}, productsUsed: '', notes: '', nextVisitWeeks: null};

const formulaRules = types =>
  Object.fromEntries(
    types.flatMap(type =>
      Object.entries(FORMULA_FIELDS[type]).map(([part, rule]) => [
        `formulas.${type}.${part}`,
        rule,
      ]),
    ),
  );

function DetailsForm({record}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const [addDetails] = useAddRecordDetailsMutation();
  const {id, serviceTypes, lastTime, publication, customerName: name} = record;
  const form = useForm({
    initial: {
      ...filledFrom(record, BLANK),
      photoIds: entriesOf(record.photoUrls),
      beforePhotoId: entriesOf([record.beforePhotoUrl]),
    },
    rules: {
      ...RECORD_FIELDS,
      ...formulaRules(serviceTypes),
      photoIds: photoIdsField(),
      beforePhotoId: photoIdField(),
    },
    async onSubmit(values) {
      await addDetails({...values, id}).unwrap();
      feedback.succeeded(t('common.saved'));
      navigation.popTo('Record', {id});
    },
  });

  // What last time left blank does not wipe what was typed today.
  function repeat() {
    const {formulas, ...rest} = lastTime;
    form.set('formulas', typed => ({...typed, ...formulas}));
    Object.entries(rest)
      .filter(([, value]) => value)
      .forEach(entry => form.set(...entry));
  }
  const isPublished = publication && publication.status !== 'refused';

  return (
    <FormPage form={form} action={t('record.saveDetails')}>
      <Banner
        icon="checkmark-circle"
        title={t('record.savedTo', {name})}
        text={t('record.addIfYouLike', {
          visit: dotted([
            namesOf(record.services),
            format.shortDate(record.visitedAt),
          ]),
        })}
      />
      {serviceTypes.map((type, index) => (
        <FormulaFields
          key={type}
          form={form}
          type={type}
          action={
            index === 0 &&
            lastTime && (
              <Chip
                isOn
                icon="copy-outline"
                label={t('record.sameAsLast')}
                onPress={repeat}
              />
            )
          }
        />
      ))}
      <PhotoField
        form={form}
        name="photoIds"
        max={MOST_RECORD_PHOTOS}
        label={t('record.afterPhotos')}
        hint={
          isPublished
            ? t('record.photosPublished')
            : t('record.photosHint', {name})
        }
      />
      <PhotoField
        form={form}
        name="beforePhotoId"
        label={t('work.beforePhoto')}
      />
      <ChoiceField
        form={form}
        name="nextVisitWeeks"
        optional
        label={t('record.nextVisit')}
        options={NEXT_VISIT_WEEKS}
        labelOf={weeks => t('record.weeks', {weeks})}
      />
      <TextField form={form} name="productsUsed" label={t('record.products')} />
      <TextField form={form} name="notes" label={t('record.notes')} />
    </FormPage>
  );
}

export function RecordFormScreen({navigation, route: {params}}) {
  const {t} = useWords();
  return (
    <Screen
      title={t('record.form')}
      actions={
        <Link inHeader label={t('record.later')} onPress={navigation.goBack} />
      }>
      <Loaded
        query={useFresh(useRecordQuery({id: params.id}))}
        skeleton="paragraphs">
        {record => <DetailsForm record={record} />}
      </Loaded>
    </Screen>
  );
}
