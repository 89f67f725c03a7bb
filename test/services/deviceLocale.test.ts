import { getDeviceLocale } from '~/services/deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', measurementSystem: 'uk' },
    { languageTag: 'de-CH', measurementSystem: 'metric' },
  ],
}));

test('getDeviceLocale lists the language tags in order of preference', () => {
  expect(getDeviceLocale().languageTags).toEqual(['en-GB', 'de-CH']);
});

test('getDeviceLocale takes the measurement system from the first locale', () => {
  expect(getDeviceLocale().measurementSystem).toBe('uk');
});
