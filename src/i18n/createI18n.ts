// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import enCore from './locales/en.json';
import enMap from './locales/en.map.json';

const en = { ...enCore, ...enMap };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en } },
    fallbackLng: 'en',
    initAsync: false,
    // Values render as React Native text, never as markup. The checklist page escapes its own.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
