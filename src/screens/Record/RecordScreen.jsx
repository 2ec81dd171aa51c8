import {namesOf} from '@gyeol/domain/booking';
import {RequestedLook} from '../../components/bookings/RequestedLook.jsx';
import {RecordDetails} from '../../components/hair/RecordDetails.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PhotoLabel} from '../../components/photos/OnPhoto.jsx';
import {OpenablePhoto} from '../../components/photos/OpenablePhoto.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useWithKeptItem} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useRecordQuery} from '../../queries/records.js';
import {DesignersRecord} from './DesignersRecord.jsx';
import {OwnRecord} from './OwnRecord.jsx';
import {RecordActions} from './RecordActions.jsx';
import {visitLineOf} from './visit-line.js';

const PHOTOS_A_ROW = 3;

function Visit({record}) {
  const words = useWords();
  const {t, format} = words;
  const {photoUrls, beforePhotoUrl, editedAt} = record;
  const urls = [...photoUrls, beforePhotoUrl].filter(Boolean);
  return (
    <>
      {urls.length > 0 && (
        <Columns count={Math.max(PHOTOS_A_ROW, urls.length)}>
          {urls.map((url, index) => (
            <OpenablePhoto
              key={url}
              urls={urls}
              index={index}
              beforeUrl={beforePhotoUrl}>
              {url === beforePhotoUrl && (
                <PhotoLabel label={t('photos.before')} />
              )}
            </OpenablePhoto>
          ))}
        </Columns>
      )}
      <Stack gap={2}>
        <Text kind="title">
          {dotted([record.customerName, namesOf(record.services)])}
        </Text>
        <Text colour="quiet">{visitLineOf(words, record)}</Text>
      </Stack>
      <RecordDetails record={record} />
      {editedAt && (
        <Hint
          icon="create-outline"
          text={t('record.editedOn', {date: format.date(editedAt)})}
        />
      )}
      <RequestedLook look={record.look} />
    </>
  );
}

export function RecordScreen({
  route: {
    params: {id},
  },
}) {
  const {t} = useWords();
  const isCustomer = useAccount().role === 'customer';
  const query = useWithKeptItem(useRecordQuery({id}), id, 'hairRecords');
  const record = shownDataOf(query);
  const Side = isCustomer ? OwnRecord : DesignersRecord;
  return (
    <Screen
      title={t('record.title')}
      actions={record && isCustomer && <RecordActions record={record} />}>
      <Loaded query={query} skeleton="page">
        {() => (
          <Side record={record}>
            <Visit record={record} />
          </Side>
        )}
      </Loaded>
    </Screen>
  );
}
