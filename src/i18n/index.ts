import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});

// `{{price, nowrap}}` keeps a value that contains spaces on one line.
i18next.services.formatter?.add('nowrap', (value: string) => value.replace(/ /g, '\u00A0'));
