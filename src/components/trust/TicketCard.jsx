import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Tag} from '../Tag.jsx';
import {Text} from '../Text.jsx';

export function TicketCard({item: ticket, children}) {
  const {t, format} = useWords();
  const now = useNow();
  const {sender, status} = ticket;
  return (
    <Card role="article" aria-label={ticket.subject}>
      <Row align="flex-start">
        <Stack grow gap={2}>
          <Text kind="strong">{ticket.subject}</Text>
          <Text kind="small">
            {dotted([
              sender?.displayName,
              sender && t(`account.roles.${sender.role}`),
              sender?.suspendedAt && t('moderation.suspended'),
              format.ago(ticket.createdAt, now),
            ])}
          </Text>
        </Stack>
        <Tag
          tone={status === 'open' ? 'waiting' : 'brand'}
          label={t(`trust.ticketStates.${status}`)}
        />
      </Row>
      <Text>{ticket.message}</Text>
      {ticket.reply && (
        <Card filled gap={2}>
          <Text kind="smallStrong" colour="body">
            {t('trust.gyeolReplied')}
          </Text>
          <Text>{ticket.reply}</Text>
        </Card>
      )}
      {children}
    </Card>
  );
}
