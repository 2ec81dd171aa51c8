import {
  OUTCOMES,
  detailsDeadlineOf,
  mayAddDetails,
} from '@gyeol/domain/hair-records';
import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../components/Banner.jsx';
import {BookAgainButton} from '../../components/bookings/BookAgainButton.jsx';
import {Choices} from '../../components/controls/Choices.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {PhotoStrip} from '../../components/photos/PhotoStrip.jsx';
import {ReviewButton} from '../../components/reviews/ReviewButton.jsx';
import {Text} from '../../components/Text.jsx';
import {useBusy} from '../../hooks/useBusy.js';
import {useNow} from '../../hooks/useNow.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useAnnotateRecordMutation} from '../../queries/records.js';
import {OwnNoteSheet} from './OwnNoteSheet.jsx';
import {PublicationConsent} from './PublicationConsent.jsx';

function Outcome({record: {id, outcome}}) {
  const {t} = useWords();
  const open = useOverlays();
  const navigation = useNavigation();
  const [annotate] = useAnnotateRecordMutation();
  const [choose] = useBusy(async next => {
    await annotate({id, outcome: next}).unwrap();
    if (next === 'irritated') {
      open(ConfirmSheet, {
        title: t('record.irritatedTitle'),
        body: t('record.irritatedBody'),
        action: t('record.updateAllergies'),
        onConfirm: () =>
          navigation.navigate('HairProfile', {focus: 'allergies'}),
      });
    }
  });
  return (
    <Section title={t('record.howItHeld')}>
      <Choices
        optional
        options={OUTCOMES}
        value={outcome}
        labelOf={each => t(`record.outcomes.${each}`)}
        onChange={choose}
      />
    </Section>
  );
}

export function OwnRecord({record, children}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const {ownNote, ownPhotoUrls, dueOn, designerId} = record;
  const hasOwnPart = ownNote !== '' || ownPhotoUrls.length > 0;
  const mayGrow =
    mayAddDetails(record, useNow()) && designerId && !record.detailedAt;
  const ownTitle = t('record.ownPart');

  return (
    <>
      <Body gap={16}>
        <PublicationConsent record={record} />
        {children}
        {mayGrow && (
          <Banner
            tone="quiet"
            icon="checkmark-circle-outline"
            text={t('record.noDetailsYet', {
              name: record.designerName,
              date: format.shortDate(detailsDeadlineOf(record)),
            })}
          />
        )}
        <Outcome record={record} />
        {designerId && (
          <ReviewButton bookingId={record.bookingId} review={record.review} />
        )}
        <Section
          title={ownTitle}
          note={t('record.ownPartNote')}
          action={{
            label: hasOwnPart ? t('common.edit') : t('common.add'),
            onPress: () => open(OwnNoteSheet, {record, title: ownTitle}),
          }}>
          {ownNote ? <Text>{ownNote}</Text> : null}
          <PhotoStrip urls={ownPhotoUrls} />
        </Section>
        <Banner icon="lock-closed" text={t('record.private')} />
      </Body>
      {designerId && (
        <Footer
          figure={dueOn && t('record.due', {date: format.shortDate(dueOn)})}
          note={
            dueOn && t('record.weeksAfter', {count: record.nextVisitWeeks})
          }>
          <BookAgainButton visit={record} />
        </Footer>
      )}
    </>
  );
}
