import {useWords} from '../../hooks/useWords.js';
import {Card} from '../layout/Card.jsx';
import {Facts} from '../layout/Facts.jsx';
import {Section} from '../layout/Section.jsx';
import {Text} from '../Text.jsx';
import {formulaTables} from './formula-words.js';

// What the designer wrote: formulas, products and aftercare.
export function RecordDetails({record, large}) {
  const {t} = useWords();
  const kind = large ? 'lead' : 'body';
  return (
    <>
      {formulaTables(t, record.formulas).map(({title, rows}) => (
        <Card key={title}>
          <Text kind="overline">{title}</Text>
          <Facts rows={rows} large={large} />
        </Card>
      ))}
      {record.productsUsed ? (
        <Section title={t('record.products')}>
          <Text kind={kind}>{record.productsUsed}</Text>
        </Section>
      ) : null}
      {record.notes ? (
        <Section title={t('record.notes')}>
          <Text kind={kind}>{record.notes}</Text>
        </Section>
      ) : null}
    </>
  );
}
