import {namesOf} from '@gyeol/domain/booking';
import {TREATMENT_TYPES} from '@gyeol/domain/hair-profile';
import {dayOf, daysBetween} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Choices} from '../../components/controls/Choices.jsx';
import {formulaLine} from '../../components/hair/formula-words.js';
import {TreatmentEntry} from '../../components/hair/TreatmentEntry.jsx';
import {TreatmentSheet} from '../../components/hair/TreatmentSheet.jsx';
import {Chevron} from '../../components/Icon.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useHairProfile, useHairRecords} from '../../hooks/useKept.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted} from '../../i18n/phrases.js';
import {HairToday} from './HairToday.jsx';

function RecordCard({record}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const formula = formulaLine(t, record.formulas);
  return (
    <Card onPress={() => navigation.navigate('Record', {id: record.id})}>
      <MediaRow
        photoUrl={
          record.photoUrl ?? record.ownPhotoUrls[0] ?? record.look?.imageUrl
        }
        icon="cut-outline"
        photoWidth={56}
        title={namesOf(record.services)}
        lines={[
          dotted([designerNameOr(t, record.designerName), record.salonName]),
        ]}
        end={<Chevron />}>
        {formula ? (
          <Text kind="small" colour="ink">
            {formula}
          </Text>
        ) : null}
        {record.publication?.status === 'asked' && (
          <Tag tone="waiting" label={t('myStyle.photoRequest')} />
        )}
      </MediaRow>
    </Card>
  );
}

function Moment({item: {id, day, record, entry}, lastId}) {
  const {t, format} = useWords();
  return (
    <TimelineItem when={format.date(day)} isLast={id === lastId}>
      {record ? (
        <RecordCard record={record} />
      ) : (
        <TreatmentEntry
          entry={entry}
          line={
            entry.place === 'gyeol'
              ? t('myStyle.recordGone')
              : t('myStyle.addedByYou')
          }
        />
      )}
    </TimelineItem>
  );
}

const momentsOf = (records, treatments) =>
  [
    ...records.map(record => ({
      id: record.id,
      day: dayOf(record.visitedAt),
      types:
        record.formulas.colour?.bleachRounds > 0
          ? [...record.serviceTypes, 'bleach']
          : record.serviceTypes,
      record,
    })),
    ...treatments
      .filter(({hasRecord}) => !hasRecord)
      .map(entry => ({
        id: entry.id,
        day: entry.date,
        types: [entry.type],
        entry,
      })),
  ].sort((a, b) => daysBetween(a.day, b.day));

export function HairHistory() {
  const {t} = useWords();
  const open = useOverlays();
  const [type, setType] = useState(null);
  const query = useHairRecords();
  const profileQuery = useHairProfile();
  const treatments = profileQuery.data?.treatments ?? [];
  const moments = query.data && momentsOf(query.data, treatments);
  const shown = moments?.filter(({types}) => !type || types.includes(type));

  return (
    <QueryList
      query={{
        ...query,
        currentData: shown,
        refetch: () => Promise.all([query.refetch(), profileQuery.refetch()]),
      }}
      Item={Moment}
      itemProps={{lastId: shown?.at(-1)?.id}}
      gap={0}
      header={
        <>
          <HairToday treatments={treatments} />
          {moments?.length > 0 && (
            <Choices
              scrolls
              options={[null, ...TREATMENT_TYPES]}
              value={type}
              labelOf={each =>
                each ? t(`hair.treatments.${each}`) : t('common.all')
              }
              onChange={setType}
            />
          )}
        </>
      }
      empty={
        type ? (
          <EmptyState
            icon="funnel-outline"
            title={t('hair.noneOfType')}
            action={{
              kind: 'tinted',
              label: t('common.showAll'),
              onPress: () => setType(null),
            }}
          />
        ) : (
          <EmptyState
            icon="time-outline"
            title={t('myStyle.noHistory')}
            text={t('myStyle.noHistoryHint')}
            action={{
              kind: 'tinted',
              label: t('myStyle.addEarlier'),
              onPress: () => open(TreatmentSheet),
            }}
          />
        )
      }
    />
  );
}
