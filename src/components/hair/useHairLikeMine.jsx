import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAccount} from '../../hooks/useAccount.js';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {Chip} from '../controls/Chip.jsx';

export function useHairLikeMine() {
  const {t} = useWords();
  const navigation = useNavigation();
  const isCustomer = useAccount().role === 'customer';
  const {thickness, curl} = useHairProfile().data ?? {};
  const [isWanted, setIsWanted] = useState(false);
  const isKnown = Boolean(thickness && curl);
  const isOn = isWanted && isKnown;

  // Without a profile it opens the editor, and is on when she comes back with one.
  function toggle() {
    setIsWanted(!isOn);
    if (!isKnown) {
      navigation.navigate('HairProfile', {focus: 'matching'});
    }
  }

  return {
    isOn,
    filters: isOn ? {thickness, curl} : {},
    clear: () => setIsWanted(false),
    chip: isCustomer && (
      <Chip
        role="checkbox"
        label={t('designer.hairLikeMine')}
        isOn={isOn}
        onPress={toggle}
      />
    ),
  };
}
