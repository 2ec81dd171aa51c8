import {tagsOfProfile} from '@gyeol/domain/recommend';
import {useNavigation} from '@react-navigation/native';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {Banner} from '../Banner.jsx';

export function ProfilePrompt() {
  const {t} = useWords();
  const navigation = useNavigation();
  const {data: profile} = useHairProfile();
  return (
    profile &&
    tagsOfProfile(profile).length === 0 && (
      <Banner
        icon="sparkles-outline"
        title={t('styles.completeProfile')}
        text={t('styles.completeProfileHint')}
        onPress={() => navigation.navigate('HairProfile')}
      />
    )
  );
}
