import {namesOf} from '@gyeol/domain/booking';
import {lengthText} from '../../components/bookings/visit-text.js';
import {Link} from '../../components/controls/Link.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';

export function VisitCard({designer, services, look, onChange}) {
  const {t, format} = useWords();
  return (
    <Card>
      <MediaRow
        photoUrl={look?.imageUrl ?? designer.photoUrl}
        icon="cut-outline"
        photoWidth={42}
        title={namesOf(services)}
        lines={[
          dotted([
            t('booking.with', {name: designer.displayName}),
            lengthText(format, services),
          ]),
          look && t('booking.lookNamed', {title: look.title}),
        ]}
        end={
          onChange && (
            <Link
              label={t('common.change')}
              fullLabel={t('booking.changeServices')}
              onPress={onChange}
            />
          )
        }
      />
    </Card>
  );
}
