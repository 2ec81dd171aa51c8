import {totalOf} from '@gyeol/domain/booking';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {Card} from '../layout/Card.jsx';
import {Divider} from '../layout/Divider.jsx';
import {Facts} from '../layout/Facts.jsx';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';

export function Bill({services}) {
  const {t, format} = useWords();
  return (
    <Card>
      <Facts
        rows={services.map(({name, price, durationMin}) => [
          dotted([name, format.duration(durationMin)]),
          format.won(price),
        ])}
      />
      <Divider />
      <Row spread>
        <Text kind="strong" shrink>
          {t('booking.total')}
        </Text>
        <Text kind="name">{format.won(totalOf(services))}</Text>
      </Row>
    </Card>
  );
}
