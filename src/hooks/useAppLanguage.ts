import { useEffect } from 'react';

import { useAppRuntime, useSettingsStore } from './useAppRuntime';

import { resolveLocale } from '~/lib/appLanguages';

/** Switches the interface text when the app language setting changes. */
export function useAppLanguage() {
  const { services, i18n } = useAppRuntime();
  const appLanguage = useSettingsStore((state) => state.appLanguage);
  useEffect(() => {
    const locale = resolveLocale(appLanguage, services.getDeviceLocale().languageTags);
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  }, [appLanguage, services, i18n]);
}
