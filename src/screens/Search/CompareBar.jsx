import {MOST_COMPARED} from '@gyeol/domain/search';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../components/controls/Button.jsx';
import {Chip} from '../../components/controls/Chip.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Rail} from '../../components/layout/Rail.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {CompareSheet} from './CompareSheet.jsx';

// `picked` is null until she starts comparing, and lasts from search to search.
export function useComparing() {
  const {t} = useWords();
  const feedback = useFeedback();
  const [picked, setPicked] = useState(null);
  function select(designer) {
    const others = picked.filter(({id}) => id !== designer.id);
    if (others.length === MOST_COMPARED) {
      feedback.say(t('search.compareFull'));
    } else {
      setPicked(others.length < picked.length ? others : [...picked, designer]);
    }
  }
  return {
    picked,
    onSelect: picked ? select : undefined,
    toggle: () => setPicked(picked ? null : []),
  };
}

export function CompareBar({picked, filters, onRemove}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const open = useOverlays();
  const ids = picked.map(({id}) => id);
  const names = (
    <Rail>
      {picked.map(designer => (
        <Chip
          key={designer.id}
          isOn
          label={designer.displayName}
          fullLabel={t('search.dropFromComparison', {
            name: designer.displayName,
          })}
          endIcon="close"
          onPress={() => onRemove(designer)}
        />
      ))}
    </Rail>
  );
  return (
    <Footer
      above={ids.length > 0 && names}
      figure={`${ids.length}/${MOST_COMPARED}`}
      note={t('search.comparePick')}>
      <Button
        label={t('search.compare')}
        disabled={ids.length < 2}
        onPress={() => open(CompareSheet, {ids, filters, navigation})}
      />
    </Footer>
  );
}
