import {photoIdOf} from '@gyeol/domain/photos';
import {Banner} from '../../components/Banner.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {ToggleField} from '../../components/forms/ToggleField.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {PhotoStrip} from '../../components/photos/PhotoStrip.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useAskToPublishMutation,
  useRecordQuery,
} from '../../queries/records.js';
import {BLANK_WORK, WorkFields, workRules} from './WorkFields.jsx';

function RequestForm({record}) {
  const {t} = useWords();
  const finish = useSavedAndBack();
  const [askToPublish] = useAskToPublishMutation();
  const {id, services, photoUrls, beforePhotoUrl, customerName: name} = record;
  const form = useForm({
    initial: {
      ...BLANK_WORK,
      title: record.look?.title ?? services[0].name,
      serviceId: services[0].id,
      showsBefore: true,
    },
    rules: workRules(services),
    onSubmit: ({showsBefore, ...work}) =>
      finish(
        askToPublish({
          ...work,
          id,
          photoIds: photoUrls.map(photoIdOf),
          beforePhotoId: showsBefore ? photoIdOf(beforePhotoUrl) : null,
        }),
        t('record.asked', {name}),
      ),
  });
  return (
    <FormPage form={form} action={t('record.ask', {name})}>
      <Banner
        icon="shield-checkmark-outline"
        text={t('record.askHint', {name})}
      />
      <PhotoStrip
        urls={[...photoUrls, form.values.showsBefore && beforePhotoUrl].filter(
          Boolean,
        )}
        width={66}
      />
      {beforePhotoUrl && (
        <ToggleField
          form={form}
          name="showsBefore"
          label={t('record.showBefore')}
        />
      )}
      <WorkFields form={form} services={services} />
    </FormPage>
  );
}

export function AskToPublishScreen({route: {params}}) {
  const {t} = useWords();
  return (
    <Screen title={t('record.askToPublish')}>
      <Loaded query={useFresh(useRecordQuery({id: params.id}))} skeleton="page">
        {record => <RequestForm record={record} />}
      </Loaded>
    </Screen>
  );
}
