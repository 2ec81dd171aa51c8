import {SERVICE_FIELDS} from '@gyeol/domain/designers';
import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {Link} from '../../components/controls/Link.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {FormSheet} from '../../components/forms/FormSheet.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useAddServiceMutation,
  useArchiveServiceMutation,
  useEditServiceMutation,
} from '../../queries/designers.js';

const BLANK = {type: null, name: '', price: '', durationMin: ''};

export function ServiceSheet({service, onClose}) {
  const {t, format, language} = useWords();
  const open = useOverlays();
  const [addService] = useAddServiceMutation();
  const [editService] = useEditServiceMutation();
  const [archiveService] = useArchiveServiceMutation();
  const form = useForm({
    initial: service
      ? {...service, price: format.number(service.price)}
      : BLANK,
    rules: SERVICE_FIELDS,
    onSubmit: values =>
      (service ? editService : addService)(values).unwrap().then(onClose),
  });

  const archive = () =>
    open(ConfirmSheet, {
      title: t('console.archiveTitle', {name: service.name}),
      body: t('console.archiveBody'),
      action: t('common.remove'),
      isDestructive: true,
      onConfirm: () => archiveService({id: service.id}).unwrap().then(onClose),
    });

  return (
    <FormSheet
      form={form}
      title={service ? t('console.editService') : t('console.addService')}
      action={t('common.save')}
      onClose={onClose}>
      <ChoiceField
        form={form}
        name="type"
        label={t('console.serviceType')}
        options={SERVICE_TYPES}
        labelOf={type => TYPE_NAMES[type][language]}
      />
      <TextField form={form} name="name" label={t('console.serviceName')} />
      <Columns gap={8}>
        <TextField
          form={form}
          name="price"
          label={t('console.price')}
          placeholder="35,000"
        />
        <TextField
          form={form}
          name="durationMin"
          label={t('console.length')}
          placeholder="60"
        />
      </Columns>
      {service && (
        <Link
          colour="caution"
          icon="trash-outline"
          label={t('console.archive')}
          onPress={archive}
        />
      )}
    </FormSheet>
  );
}
