import {TICKET_FIELDS} from '@gyeol/domain/support';
import {Button} from '../../components/controls/Button.jsx';
import {FormSheet} from '../../components/forms/FormSheet.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {TicketCard} from '../../components/trust/TicketCard.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useForm} from '../../hooks/useForm.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useOpenTicketMutation,
  useOwnTicketsInfiniteQuery,
} from '../../queries/support.js';

function TicketSheet({onClose}) {
  const {t} = useWords();
  const feedback = useFeedback();
  const [openTicket] = useOpenTicketMutation();
  const form = useForm({
    initial: {subject: '', message: ''},
    rules: TICKET_FIELDS,
    async onSubmit(values) {
      await openTicket(values).unwrap();
      onClose();
      feedback.succeeded(t('account.ticketSent'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('account.writeToUs')}
      action={t('common.send')}
      onClose={onClose}>
      <TextField form={form} name="subject" label={t('account.subject')} />
      <TextField form={form} name="message" label={t('account.message')} />
    </FormSheet>
  );
}

export function ContactScreen() {
  const {t} = useWords();
  const open = useOverlays();
  return (
    <Screen title={t('account.menu.Contact')}>
      <QueryList
        query={useOwnTicketsInfiniteQuery()}
        Item={TicketCard}
        skeleton="paragraphs"
        empty={
          <EmptyState
            icon="mail-outline"
            title={t('account.noTickets')}
            text={t('account.noTicketsHint')}
          />
        }
      />
      <Footer>
        <Button
          label={t('account.writeToUs')}
          onPress={() => open(TicketSheet)}
        />
      </Footer>
    </Screen>
  );
}
