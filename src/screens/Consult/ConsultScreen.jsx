import {useNavigation} from '@react-navigation/native';
import {Link} from '../../components/controls/Link.jsx';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useTabs} from '../../hooks/useTabs.js';
import {useWatching} from '../../hooks/useWatching.js';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';
import {
  useAdviceListInfiniteQuery,
  useInboxInfiniteQuery,
  useOpenConsultationsInfiniteQuery,
} from '../../queries/consultations.js';
import {AdviceCard} from './AdviceCard.jsx';
import {ThreadCard} from './ThreadCard.jsx';

function Inbox({asking}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const empty = asking ? (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('consult.noneMine')}
      text={t('consult.noneMineHint')}
      action={asking}
    />
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('consult.noneInbox')}
      text={t('consult.noneInboxHint')}
      action={{
        label: t('consult.seeOpen'),
        onPress: () => navigation.setParams({tab: 'open'}),
      }}
    />
  );
  return (
    <QueryList
      query={useInboxInfiniteQuery()}
      Item={ThreadCard}
      skeleton="paragraphs"
      empty={empty}
    />
  );
}

function OpenQuestions() {
  const {t} = useWords();
  return (
    <QueryList
      query={useOpenConsultationsInfiniteQuery(undefined, useWatching())}
      Item={ThreadCard}
      itemProps={{isOffered: true}}
      skeleton="paragraphs"
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('consult.noneOpen')}
          text={t('consult.noneOpenHint')}
        />
      }
    />
  );
}

function AdviceList({asking}) {
  const {t} = useWords();
  return (
    <QueryList
      query={useAdviceListInfiniteQuery()}
      Item={AdviceCard}
      skeleton="paragraphs"
      empty={
        <EmptyState
          icon="bulb-outline"
          title={t('consult.noAdvice')}
          text={t('consult.noAdviceHint')}
          action={asking}
        />
      }
    />
  );
}

const LISTS = {
  mine: Inbox,
  advice: AdviceList,
  open: OpenQuestions,
  inbox: Inbox,
};

export function ConsultScreen({navigation}) {
  const {t} = useWords();
  const {role, verificationStatus} = useAccount();
  const isCustomer = role === 'customer';
  const tabs = useTabs(isCustomer ? ['mine', 'advice'] : ['open', 'inbox']);
  const asking = isCustomer
    ? {
        label: t('consult.new'),
        onPress: () => navigation.navigate('NewConsultation'),
      }
    : undefined;
  const List = LISTS[tabs.value];
  return (
    <Screen
      isTab
      title={t('tabs.Consult')}
      actions={
        asking && (
          <Link inHeader icon="add" {...asking} label={t('consult.askShort')} />
        )
      }>
      {isCustomer || verificationStatus === 'approved' ? (
        <>
          <TabStrip {...tabs} labelOf={tab => t(`consult.tabs.${tab}`)} />
          <List asking={asking} />
        </>
      ) : (
        <EmptyState
          icon="ribbon-outline"
          title={t('consult.notYet')}
          action={{
            label: t('console.verification'),
            onPress: () => openTab(navigation, 'Schedule'),
          }}
        />
      )}
    </Screen>
  );
}
