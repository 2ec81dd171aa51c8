import {isLive, namesOf} from '@gyeol/domain/booking';
import {sharingRefusalOf} from '@gyeol/domain/hair-profile';
import {View} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {RecordDetails} from '../../components/hair/RecordDetails.jsx';
import {Facts} from '../../components/layout/Facts.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {PhotoStrip} from '../../components/photos/PhotoStrip.jsx';
import {Waiting} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {
  dayAgoText,
  designerNameOr,
  dotted,
  traitRows,
} from '../../i18n/phrases.js';
import {useBriefQuery} from '../../queries/hair-profile.js';

function SharedProfile({brief, children}) {
  const {t, format} = useWords();
  const now = useNow();
  const {allergies, recentChemicalWork, records} = brief;
  return (
    <>
      <Banner
        tone={allergies ? 'caution' : 'quiet'}
        icon={allergies ? 'alert-circle' : 'help-circle-outline'}
        title={t('hair.allergyNote')}
        text={allergies ?? t('hair.notGiven')}
      />
      {recentChemicalWork.length > 0 && (
        <Section title={t('appointment.recentWork')}>
          <Facts
            rows={recentChemicalWork.map(({type, date}) => [
              t(`hair.treatments.${type}`),
              dotted([dayAgoText(format, date, now), format.date(date)]),
            ])}
          />
        </Section>
      )}
      <Section title={t('hair.profile')}>
        <Facts rows={traitRows(t, brief)} />
      </Section>
      {children}
      {records.length > 0 && (
        <Section
          large
          title={
            brief.recordsShared
              ? t('appointment.pastRecords')
              : t('appointment.ownRecords')
          }>
          <View>
            {records.map((record, index) => (
              <TimelineItem
                key={record.id}
                when={dotted([
                  format.date(record.visitedAt),
                  designerNameOr(t, record.designerName),
                  record.salonName,
                ])}
                isLast={index === records.length - 1}>
                <Stack>
                  <Text kind="name">{namesOf(record.services)}</Text>
                  <PhotoStrip urls={record.photoUrls} width={60} />
                  <RecordDetails record={record} />
                </Stack>
              </TimelineItem>
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

// What the customer shares, around `children`: the look and note of her booking.
export function Brief({booking, children}) {
  const {explain} = useWords();
  const refusal = sharingRefusalOf(booking, useNow());
  const query = useBriefQuery({id: booking.id}, {skip: refusal !== null});
  const brief = !refusal && !query.error && query.currentData;
  if (brief) {
    return <SharedProfile brief={brief}>{children}</SharedProfile>;
  }
  return (
    <>
      {refusal ? (
        isLive(booking) && (
          <Banner
            tone="quiet"
            icon="lock-closed-outline"
            text={explain({code: refusal})}
          />
        )
      ) : (
        <Waiting inline query={query} skeleton="paragraph" />
      )}
      {children}
    </>
  );
}
