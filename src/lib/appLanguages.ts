export const APP_LANGUAGES = ['de', 'en', 'es', 'fr', 'nl', 'pt'] as const;
export type AppLanguage = (typeof APP_LANGUAGES)[number];

export const APP_LANGUAGE_ENDONYMS: Record<AppLanguage, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  nl: 'Nederlands',
  pt: 'Português',
};

/**
 * Returns the BCP 47 tag for interface text, dates and numbers. A device tag in the same language
 * is preferred, so that en-GB keeps its date order.
 */
export function resolveLocale(setting: AppLanguage | 'system', deviceTags: string[]): string {
  const languages: readonly string[] = setting === 'system' ? APP_LANGUAGES : [setting];
  const deviceTag = deviceTags.find((tag) => languages.includes(tag.split('-')[0] ?? ''));
  return deviceTag ?? (setting === 'system' ? 'en' : setting);
}
