import {Bar} from '../../components/Bar.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useWords} from '../../hooks/useWords.js';
import {linkTo} from '../../navigation/links.js';
import {useCampaignsQuery} from '../../queries/moderation.js';
import {Summary} from './Summary.jsx';

function Counts({campaigns}) {
  const {t, format} = useWords();
  const total = campaigns.reduce((sum, {devices}) => sum + devices, 0);
  const howTo = t('moderation.devicesHint', {link: linkTo('?campaign=spring')});
  return (
    <Body>
      {campaigns.length === 0 ? (
        <EmptyState
          icon="stats-chart-outline"
          title={t('moderation.noCampaigns')}
          text={howTo}
        />
      ) : (
        <>
          <Summary
            figures={[
              [t('account.menu.Campaigns'), campaigns.length],
              [t('moderation.counted'), format.number(total)],
            ]}
          />
          <Section large title={t('moderation.devices')}>
            <Card gap={16}>
              {campaigns.map(({campaign, devices}) => (
                <Bar
                  key={campaign}
                  label={campaign}
                  labelWidth="38%"
                  count={devices}
                  total={campaigns[0].devices}
                />
              ))}
            </Card>
            <Hint text={howTo} />
          </Section>
        </>
      )}
    </Body>
  );
}

export function CampaignsScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('account.menu.Campaigns')}>
      <Loaded query={useCampaignsQuery()} skeleton="paragraphs">
        {campaigns => <Counts campaigns={campaigns} />}
      </Loaded>
    </Screen>
  );
}
