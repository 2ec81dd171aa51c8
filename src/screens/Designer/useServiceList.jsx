import {Banner} from '../../components/Banner.jsx';
import {ServiceLine} from '../../components/designers/ServiceLine.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useBook} from '../../components/works/useBook.js';
import {useAccount} from '../../hooks/useAccount.js';
import {useWords} from '../../hooks/useWords.js';
import {useDesignerQuery} from '../../queries/designers.js';

function BookableService({item: service}) {
  const book = useBook(service.designerId);
  const isCustomer = useAccount().role === 'customer';
  return (
    <ServiceLine
      service={service}
      onPress={isCustomer ? () => book({serviceIds: service.id}) : undefined}
    />
  );
}

export function useServiceList({id, services, salonName, address, phone}) {
  const {t, format} = useWords();
  const query = useDesignerQuery({id}, {refetchOnMountOrArgChange: false});
  return {
    query: {...query, currentData: services},
    Item: BookableService,
    gap: 8,
    header: (
      <Banner
        tone="quiet"
        icon="storefront-outline"
        title={salonName}
        text={`${address}\n${format.phone(phone)}`.trim()}
      />
    ),
    empty: <EmptyState icon="list-outline" title={t('designer.noServices')} />,
  };
}
