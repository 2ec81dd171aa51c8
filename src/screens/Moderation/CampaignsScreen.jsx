import {Banner} from '../../components/Banner.jsx';
import {Bar} from '../../components/Bar.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useWords} from '../../hooks/useWords.js';
import {linkTo} from '../../navigation/links.js';
import {useCampaignsQuery} from '../../queries/moderation.js';

function Campaign({item: {campaign, devices}, most}) {
  return <Bar label={campaign} labelWidth="42%" count={devices} total={most} />;
}

export function CampaignsScreen() {
  const {t} = useWords();
  const query = useCampaignsQuery();
  const campaigns = query.currentData?.map(row => ({...row, id: row.campaign}));
  return (
    <Screen title={t('account.menu.Campaigns')}>
      <QueryList
        query={{...query, currentData: campaigns}}
        Item={Campaign}
        itemProps={{most: campaigns?.[0]?.devices}}
        skeleton="paragraphs"
        header={
          <Banner
            icon="megaphone-outline"
            title={t('moderation.devices')}
            text={t('moderation.devicesHint', {
              link: linkTo('?campaign=spring'),
            })}
          />
        }
        empty={
          <EmptyState
            icon="stats-chart-outline"
            title={t('moderation.noCampaigns')}
          />
        }
      />
    </Screen>
  );
}
