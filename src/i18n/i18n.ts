import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import favorites from './nl/favorites';
import general from './nl/general';
import glossary from './nl/glossary';
import incidents from './nl/incidents';
import information from './nl/information';
import settings from './nl/settings';

const translation = {
  ...general,
  ...incidents,
  ...favorites,
  ...settings,
  ...information,
  ...glossary,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'nl',
  resources: { nl: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export default i18n;
