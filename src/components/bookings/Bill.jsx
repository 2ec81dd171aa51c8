import {totalOf} from '@gyeol/domain/booking';
import {useWords} from '../../hooks/useWords.js';
import {Card} from '../layout/Card.jsx';
import {Divider} from '../layout/Divider.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Text} from '../Text.jsx';

export function Bill({services}) {
  const {t, format} = useWords();
  return (
    <Card>
      {services.map(({id, name, price, durationMin}) => (
        <Row key={id} gap={16} align="flex-start">
          <Stack grow gap={0}>
            <Text kind="label">{name}</Text>
            <Text kind="small">{format.duration(durationMin)}</Text>
          </Stack>
          <Text kind="label">{format.won(price)}</Text>
        </Row>
      ))}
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
