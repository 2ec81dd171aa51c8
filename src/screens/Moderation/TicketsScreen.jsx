import {TICKET_REPLY} from '@gyeol/domain/support';
import {Button} from '../../components/controls/Button.jsx';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {PromptSheet} from '../../components/overlays/PromptSheet.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {TicketCard} from '../../components/trust/TicketCard.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useTabs} from '../../hooks/useTabs.js';
import {useWatching} from '../../hooks/useWatching.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useReplyToTicketMutation,
  useTicketsInfiniteQuery,
} from '../../queries/moderation.js';

function OpenTicket({item: ticket}) {
  const {t} = useWords();
  const open = useOverlays();
  const feedback = useFeedback();
  const [replyToTicket] = useReplyToTicketMutation();
  const write = () =>
    open(PromptSheet, {
      title: ticket.subject,
      body: ticket.message,
      label: t('moderation.yourReply'),
      rule: TICKET_REPLY,
      action: t('common.send'),
      onSubmit: reply =>
        replyToTicket({id: ticket.id, reply})
          .unwrap()
          .then(() => feedback.succeeded(t('moderation.replySent'))),
    });
  return (
    <TicketCard item={ticket}>
      <Button
        small
        kind="tinted"
        label={t('moderation.reply')}
        onPress={write}
      />
    </TicketCard>
  );
}

export function TicketsScreen() {
  const {t} = useWords();
  const tabs = useTabs(['open', 'replied']);
  const status = tabs.value;
  return (
    <Screen isTab title={t('tabs.Tickets')}>
      <TabStrip {...tabs} labelOf={tab => t(`trust.ticketStates.${tab}`)} />
      <QueryList
        key={status}
        query={useTicketsInfiniteQuery({status}, useWatching())}
        Item={status === 'open' ? OpenTicket : TicketCard}
        skeleton="paragraphs"
        empty={
          <EmptyState
            icon="mail-open-outline"
            title={t('moderation.noTickets')}
            text={t('moderation.noTicketsHint')}
          />
        }
      />
    </Screen>
  );
}
