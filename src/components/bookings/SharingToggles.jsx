import {useNavigation} from '@react-navigation/native';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {Banner} from '../Banner.jsx';
import {Toggle} from '../controls/Toggle.jsx';
import {Card} from '../layout/Card.jsx';
import {Divider} from '../layout/Divider.jsx';

export function SharingToggles({
  designerName: name,
  sharing: {profileShared, recordsShared},
  onChange,
}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const {data: profile} = useHairProfile();
  return (
    <Card>
      <Toggle
        label={t('booking.shareProfile', {name})}
        note={t('booking.shareProfileNote')}
        isOn={profileShared}
        onChange={isOn => onChange({profileShared: isOn, recordsShared: false})}
      />
      {profileShared && profile?.updatedAt === null && (
        <Banner
          tone="waiting"
          text={t('booking.profileEmpty')}
          onPress={() => navigation.navigate('HairProfile')}
        />
      )}
      <Divider />
      <Toggle
        label={t('booking.shareRecords')}
        note={t('booking.shareRecordsNote')}
        isOn={recordsShared}
        disabled={!profileShared}
        onChange={isOn => onChange({profileShared, recordsShared: isOn})}
      />
    </Card>
  );
}
