import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '~/lib/settings';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    measurementSystem: locales[0].measurementSystem,
  };
}
