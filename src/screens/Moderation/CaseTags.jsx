import {HOUR, toMillis} from '@gyeol/domain/korean-time';
import {Tag} from '../../components/Tag.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';

const URGENT = 4 * HOUR;

export function TimeLeftTag({dueAt}) {
  const {t, format} = useWords();
  const left = toMillis(dueAt) - useNow();
  const span = format.span(Math.abs(left));
  return (
    <Tag
      icon="time-outline"
      tone={left < URGENT ? 'caution' : 'waiting'}
      label={
        left < 0
          ? t('moderation.overdue', {span})
          : t('moderation.left', {span})
      }
    />
  );
}

export function HiddenTag() {
  const {t} = useWords();
  return <Tag tone="solid" icon="eye-off" label={t('moderation.hidden')} />;
}
