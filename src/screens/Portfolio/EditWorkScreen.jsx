import {MOST_WORK_PHOTOS} from '@gyeol/domain/portfolio';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {
  entriesOf,
  photoIdField,
  photoIdsField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {filledFrom, useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {useOwnProfileQuery} from '../../queries/designers.js';
import {
  useAddWorkMutation,
  useEditWorkMutation,
  useWorkQuery,
} from '../../queries/portfolio.js';
import {ServiceSheet} from './ServiceSheet.jsx';
import {BLANK_WORK, WorkFields, workRules} from './WorkFields.jsx';

function WorkForm({work, menu}) {
  const {t} = useWords();
  const finish = useSavedAndBack();
  const [addWork] = useAddWorkMutation();
  const [editWork] = useEditWorkMutation();
  const services = work?.service.archivedAt ? [...menu, work.service] : menu;
  const form = useForm({
    initial: {
      ...filledFrom(work, BLANK_WORK),
      photoIds: entriesOf(work?.photoUrls ?? []),
      beforePhotoId: entriesOf([work?.beforePhotoUrl]),
    },
    rules: {
      ...workRules(services),
      photoIds: photoIdsField({required: true}),
      beforePhotoId: photoIdField(),
    },
    onSubmit: values =>
      finish(work ? editWork({...values, id: work.id}) : addWork(values)),
  });
  return (
    <FormPage form={form} action={work ? t('common.save') : t('work.publish')}>
      <PhotoField
        form={form}
        name="photoIds"
        max={MOST_WORK_PHOTOS}
        hasCover
        label={t('photos.photos')}
        hint={t('work.photosHint')}
      />
      <PhotoField
        form={form}
        name="beforePhotoId"
        label={t('work.beforePhoto')}
      />
      <WorkFields form={form} services={services} />
    </FormPage>
  );
}

export function EditWorkScreen({route: {params}}) {
  const {t} = useWords();
  const open = useOverlays();
  const id = params?.id;
  const workQuery = useFresh(useWorkQuery({id}, {skip: !id}));

  function drawForm({services: menu}) {
    if (id) {
      return (
        <Loaded query={workQuery} skeleton="page">
          {work => <WorkForm work={work} menu={menu} />}
        </Loaded>
      );
    }
    return menu.length > 0 ? (
      <WorkForm menu={menu} />
    ) : (
      <EmptyState
        icon="list-outline"
        title={t('work.needsService')}
        text={t('work.needsServiceHint')}
        action={{
          label: t('console.addService'),
          onPress: () => open(ServiceSheet),
        }}
      />
    );
  }

  return (
    <Screen title={id ? t('work.edit') : t('work.add')}>
      <Loaded query={useOwnProfileQuery()} skeleton="page">
        {drawForm}
      </Loaded>
    </Screen>
  );
}
