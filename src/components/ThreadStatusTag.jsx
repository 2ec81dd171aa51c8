import {useWords} from '../hooks/useWords.js';
import {Tag} from './Tag.jsx';

const TONES = {open: 'waiting', answered: 'brand', closed: 'quiet'};

export function ThreadStatusTag({status}) {
  const {t} = useWords();
  return <Tag tone={TONES[status]} label={t(`consult.states.${status}`)} />;
}
