import {RequestedLook} from '../../components/bookings/RequestedLook.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';

export function Wishes({booking: {look, note}}) {
  const {t} = useWords();
  return (
    <>
      <RequestedLook look={look} />
      {note ? (
        <Section title={t('common.note')}>
          <Text>{note}</Text>
        </Section>
      ) : null}
    </>
  );
}
