import {IconButton} from '../../components/controls/IconButton.jsx';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {useReviewList} from '../../components/reviews/useReviewList.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useTabs} from '../../hooks/useTabs.js';
import {useWords} from '../../hooks/useWords.js';
import {OwnServices} from './OwnServices.jsx';
import {OwnWorks} from './OwnWorks.jsx';
import {ServiceSheet} from './ServiceSheet.jsx';

function OwnReviews() {
  return <QueryList {...useReviewList(useAccount())} />;
}

export function PortfolioScreen({navigation}) {
  const {t} = useWords();
  const open = useOverlays();
  const {id} = useAccount();
  const tabs = useTabs(['works', 'services', 'reviews']);
  const adding = {
    works: {
      label: t('work.add'),
      onPress: () => navigation.navigate('EditWork'),
    },
    services: {
      label: t('console.addService'),
      onPress: () => open(ServiceSheet),
    },
  }[tabs.value];

  const actions = (
    <>
      <IconButton
        icon="eye-outline"
        label={t('console.viewAsCustomer')}
        onPress={() => navigation.navigate('Designer', {id})}
      />
      {adding && <IconButton icon="add" size={28} {...adding} />}
    </>
  );
  return (
    <Screen isTab title={t('tabs.Portfolio')} actions={actions}>
      <TabStrip
        {...tabs}
        labelOf={tab =>
          tab === 'works' ? t('console.works') : t(`designer.tabs.${tab}`)
        }
      />
      {tabs.value === 'works' && <OwnWorks adding={adding} />}
      {tabs.value === 'services' && <OwnServices adding={adding} />}
      {tabs.value === 'reviews' && <OwnReviews />}
    </Screen>
  );
}
