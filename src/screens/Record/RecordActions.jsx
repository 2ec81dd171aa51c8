import {namesOf} from '@gyeol/domain/booking';
import {formulaTables} from '../../components/hair/formula-words.js';
import {MenuSheet} from '../../components/overlays/MenuSheet.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {ShareButton} from '../../components/ShareButton.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {useDeleteRecordMutation} from '../../queries/records.js';
import {visitLineOf} from './visit-line.js';

export function RecordActions({record}) {
  const words = useWords();
  const {t} = words;
  const open = useOverlays();
  const finish = useSavedAndBack();
  const [deleteRecord] = useDeleteRecordMutation();
  const remove = keepTreatment =>
    finish(deleteRecord({id: record.id, keepTreatment}), t('record.deleted'));

  const askHow = () =>
    open(MenuSheet, {
      title: t('record.deleteTitle'),
      body: t('record.deleteBody'),
      options: [
        {
          icon: 'trash-outline',
          colour: 'caution',
          label: t('record.deleteKeep'),
          note: t('record.deleteKeepNote'),
          onPress: () => remove(true),
        },
        {
          icon: 'trash-outline',
          colour: 'caution',
          label: t('record.deleteAll'),
          onPress: () => remove(false),
        },
      ],
    });

  const lines = [
    namesOf(record.services),
    visitLineOf(words, record),
    ...formulaTables(t, record.formulas).flatMap(({title, rows}) => [
      `\n${title}`,
      ...rows.map(row => row.join(': ')),
    ]),
    record.productsUsed && `\n${t('record.products')}: ${record.productsUsed}`,
    record.notes,
  ];
  return (
    <>
      <ShareButton lines={lines} />
      <MoreButton
        title={t('record.title')}
        options={[
          {
            icon: 'trash-outline',
            colour: 'caution',
            label: t('common.delete'),
            onPress: askHow,
          },
        ]}
      />
    </>
  );
}
