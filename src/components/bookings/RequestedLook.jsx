import {useWords} from '../../hooks/useWords.js';
import {Row} from '../layout/Row.jsx';
import {Section} from '../layout/Section.jsx';
import {OpenablePhoto} from '../photos/OpenablePhoto.jsx';
import {Text} from '../Text.jsx';

export function RequestedLook({look}) {
  const {t} = useWords();
  return (
    look && (
      <Section title={t('booking.look')}>
        <Row gap={12}>
          {look.imageUrl && (
            <OpenablePhoto
              urls={[look.imageUrl]}
              label={look.title}
              width={72}
            />
          )}
          <Text kind="lead" grow>
            {look.title}
          </Text>
        </Row>
      </Section>
    )
  );
}
