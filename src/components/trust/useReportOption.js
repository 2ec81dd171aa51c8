import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {ReportSheet} from './ReportSheet.jsx';

export function useReportOption(targetType, targetId) {
  const {t} = useWords();
  const open = useOverlays();
  return {
    icon: 'flag-outline',
    label: t('trust.report'),
    onPress: () => open(ReportSheet, {target: {targetType, targetId}}),
  };
}
