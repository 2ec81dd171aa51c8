import {useWords} from '../../hooks/useWords.js';
import {Card} from '../layout/Card.jsx';
import {Facts} from '../layout/Facts.jsx';
import {Section} from '../layout/Section.jsx';
import {Text} from '../Text.jsx';
import {formulaTables} from './formula-words.js';

export function FormulaCard({title, rows, large}) {
  return (
    <Card>
      <Text kind="overline">{title}</Text>
      <Facts rows={rows} large={large} />
    </Card>
  );
}

// What the designer wrote: formulas, products and aftercare.
export function RecordDetails({record}) {
  const {t} = useWords();
  return (
    <>
      {formulaTables(t, record.formulas).map(({title, rows}) => (
        <FormulaCard key={title} title={title} rows={rows} />
      ))}
      {record.productsUsed ? (
        <Section title={t('record.products')}>
          <Text>{record.productsUsed}</Text>
        </Section>
      ) : null}
      {record.notes ? (
        <Section title={t('record.notes')}>
          <Text>{record.notes}</Text>
        </Section>
      ) : null}
    </>
  );
}
