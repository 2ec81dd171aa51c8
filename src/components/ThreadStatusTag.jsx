import {useWords} from '../hooks/useWords.js';
import {designerNameOr} from '../i18n/phrases.js';
import {Tag} from './Tag.jsx';

const TONES = {open: 'waiting', answered: 'brand', closed: 'quiet'};

export function ThreadStatusTag({status}) {
  const {t} = useWords();
  return <Tag tone={TONES[status]} label={t(`consult.states.${status}`)} />;
}

export const audienceText = (t, {isOpenToAll, designerName}) =>
  isOpenToAll
    ? t('consult.toAll')
    : t('consult.toOne', {name: designerNameOr(t, designerName)});
