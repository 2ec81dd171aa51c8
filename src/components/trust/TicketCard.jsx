import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {IconRow} from '../IconTile.jsx';
import {Card} from '../layout/Card.jsx';
import {Tag} from '../Tag.jsx';
import {Text} from '../Text.jsx';

export function TicketCard({item: ticket, children}) {
  const {t, format} = useWords();
  const now = useNow();
  const {sender, status} = ticket;
  const tone = status === 'open' ? 'waiting' : 'brand';
  return (
    <Card gap={10} role="article" aria-label={ticket.subject}>
      <IconRow
        icon={status === 'open' ? 'mail-unread-outline' : 'mail-open-outline'}
        tone={tone}
        title={ticket.subject}
        note={dotted([
          sender?.displayName,
          sender && t(`account.roles.${sender.role}`),
          sender?.suspendedAt && t('moderation.suspended'),
          format.ago(ticket.createdAt, now),
        ])}
        end={
          !sender && (
            <Tag tone={tone} label={t(`trust.ticketStates.${status}`)} />
          )
        }
      />
      <Text colour="ink">{ticket.message}</Text>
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
