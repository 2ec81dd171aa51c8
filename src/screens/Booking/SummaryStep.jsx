import {totalOf} from '@gyeol/domain/booking';
import {Bill} from '../../components/bookings/Bill.jsx';
import {SharingToggles} from '../../components/bookings/SharingToggles.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {SubmitFooter} from '../../components/forms/SubmitFooter.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {PriceNotes} from './PriceNotes.jsx';
import {spanText} from './span-text.js';
import {VisitCard} from './VisitCard.jsx';

export function SummaryStep({designer, draft}) {
  const {t, format} = useWords();
  const {form, services, look, setStep} = draft;
  const {displayName: name, salonName, address} = designer;
  return (
    <>
      <Body gap={16}>
        <Row>
          <Stack grow gap={2}>
            <Text kind="heading">
              {spanText(format, form.values.startsAt, services)}
            </Text>
            <Text kind="small">{dotted([salonName, address])}</Text>
          </Stack>
          <Link
            label={t('common.change')}
            fullLabel={t('booking.changeTime')}
            onPress={() => setStep('time')}
          />
        </Row>
        <VisitCard
          designer={designer}
          services={services}
          look={look}
          onChange={() => setStep('services')}
        />
        <PriceNotes draft={draft} />
        <Bill services={services} />
        <SharingToggles
          designerName={name}
          sharing={form.values}
          onChange={changes =>
            Object.entries(changes).forEach(change => form.set(...change))
          }
        />
        <TextField
          form={form}
          name="note"
          label={t('booking.noteFor', {name})}
          placeholder={t('booking.noteHint')}
        />
        <Hint text={t('booking.answerRule', {name})} />
      </Body>
      <SubmitFooter
        form={form}
        action={t('booking.send')}
        figure={format.won(totalOf(services))}
        note={t('booking.payAtSalon')}
      />
    </>
  );
}
