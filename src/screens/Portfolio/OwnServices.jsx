import {ServiceLine} from '../../components/designers/ServiceLine.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useOwnProfileQuery} from '../../queries/designers.js';
import {ServiceSheet} from './ServiceSheet.jsx';

function OwnService({item: service}) {
  const open = useOverlays();
  return (
    <ServiceLine
      service={service}
      onPress={() => open(ServiceSheet, {service})}
    />
  );
}

export function OwnServices({adding}) {
  const {t} = useWords();
  const query = useOwnProfileQuery();
  return (
    <QueryList
      query={{...query, currentData: query.currentData?.services}}
      Item={OwnService}
      gap={8}
      skeleton="paragraphs"
      empty={
        <EmptyState
          icon="list-outline"
          title={t('designer.noServices')}
          text={t('console.noServicesHint')}
          action={adding}
        />
      }
    />
  );
}
