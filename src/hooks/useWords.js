import {FORMATS} from '@gyeol/domain/format';
import {useTranslation} from 'react-i18next';

export function useWords() {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  return {
    t,
    language,
    format: FORMATS[language],
    explain: problem =>
      t([`problems.${problem.code}`, 'problems.server_error'], {
        count: problem.count,
        replace: problem,
      }),
  };
}
