// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { mapValues } from 'es-toolkit';
import { createInstance, type ResourceKey } from 'i18next';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import nl from './locales/nl.json';
import pt from './locales/pt.json';

import type { AppLanguage } from '~/lib/appLanguages';

const TRANSLATIONS: Record<AppLanguage, ResourceKey> = { de, en, es, fr, nl, pt };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
    fallbackLng: 'en',
    initAsync: false,
    // Values render as React Native text, never as markup. The checklist page escapes its own.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
