import { z } from 'zod';

import { APP_LANGUAGES } from './appLanguages';
import { coordinatesSchema } from './coordinates';
import { UNITS } from './distance';
import { getDefaultNameLanguage, NAME_LANGUAGES } from './nameLanguages';
import { EMPTY_FILTERS, groupSchema, radiusMetersSchema, searchFiltersSchema } from './searchQuery';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  measurementSystem: 'metric' | 'us' | 'uk' | null;
}

function createSettingsSchema({ languageTags, measurementSystem }: DeviceLocale) {
  const isImperial = measurementSystem === 'us' || measurementSystem === 'uk';
  return z.object({
    radiusMeters: radiusMetersSchema.catch(1_000),
    group: groupSchema.catch('all'),
    filters: searchFiltersSchema.catch(EMPTY_FILTERS),
    /** Replaces the device's position while it is not null. */
    manualSearchCenter: coordinatesSchema.nullable().catch(null),
    unit: z.enum(UNITS).catch(isImperial ? 'imperial' : 'metric'),
    nameLanguage: z
      .enum(NAME_LANGUAGES.map(({ code }) => code))
      .catch(getDefaultNameLanguage(languageTags)),
    appLanguage: z.enum(['system', ...APP_LANGUAGES]).catch('system'),
    appearance: z.enum(APPEARANCES).catch('system'),
    speciesLayout: z.enum(['list', 'cards']).catch('list'),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

/** Replaces each missing or invalid field with its default and keeps the other fields. */
export function parseSettings(fields: Record<string, unknown>, locale: DeviceLocale): Settings {
  const settings = createSettingsSchema(locale).parse(fields);
  if (settings.group === 'animals') return settings;
  return { ...settings, filters: { ...settings.filters, animalGroup: null } };
}
