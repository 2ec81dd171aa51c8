import {createInstance} from 'i18next';
import {useLayoutEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useDevice} from '../hooks/useDevice.js';
import {RESOURCES} from '../i18n/resources.js';

export function LanguageProvider({children}) {
  const device = useDevice();
  const language =
    useSelector(state => state.preferences.language) ?? device.language;
  const [i18n] = useState(() => {
    const instance = createInstance();
    instance.init({
      resources: RESOURCES,
      lng: language,
      initAsync: false,
      interpolation: {escapeValue: false},
    });
    return instance;
  });
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
