import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { flattenObject, uniq } from 'es-toolkit';

import { createI18n } from '~/i18n/createI18n';
import { APP_LANGUAGES, resolveLocale } from '~/lib/appLanguages';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const PLURAL_SUFFIX = /_(one|many|other)$/;

function getTexts(language: string): Record<string, string> {
  return flattenObject(createI18n().getResourceBundle(language, 'translation'));
}

function listPlaceholders(text: string): string[] {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort();
}

function readSourceCode(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

const englishTexts = getTexts('en');

describe.each(APP_LANGUAGES)('the %s locale', (language) => {
  const texts = getTexts(language);

  test('has exactly the English keys, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(Object.keys(texts).sort()).toEqual(uniq(expectedKeys).sort());
  });

  test('has the placeholders of the English texts', () => {
    const mismatchedKeys = Object.keys(texts).filter((key) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return String(listPlaceholders(texts[key])) !== String(listPlaceholders(englishText));
    });
    expect(mismatchedKeys).toEqual([]);
  });
});

test('the source uses every key', () => {
  const sourceCode = readSourceCode();
  // t(`group.${value}`) and t('group', { returnObjects: true }) use every key below "group".
  const usedPrefixes = [
    ...sourceCode.matchAll(/\bt\(`([\w.]+)\.\$\{|\bt\('([\w.]+)', \{ returnObjects/g),
  ].map((match) => `${match[1] ?? match[2]}.`);

  const unusedKeys = Object.keys(englishTexts)
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !sourceCode.includes(`'${key}'`))
    .filter((key) => !usedPrefixes.some((prefix) => key.startsWith(prefix)));
  expect(unusedKeys).toEqual([]);
});

test.each([
  ['en-GB', 1, '1 record'],
  ['en-GB', 3444, '3,444 records'],
  ['de-DE', 3444, '3.444 Nachweise'],
  ['fr-FR', 0, '0 observation'],
  ['pt-BR', 1_000_000, '1.000.000 registros'],
])('%s formats a record count of %d as "%s"', async (locale, count, expectedText) => {
  const t = await createI18n().changeLanguage(locale);
  expect(t('common.recordCount', { count })).toBe(expectedText);
});

test.each([
  ['system', ['de-CH', 'en-US'], 'de-CH'],
  ['system', ['sv-SE', 'nl-BE'], 'nl-BE'],
  ['system', ['ja-JP'], 'en'],
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['fr', ['de-DE'], 'fr'],
])(
  'resolveLocale maps the setting %s on a device with %j to %s',
  (setting, tags, expectedLocale) => {
    expect(resolveLocale(setting, tags)).toBe(expectedLocale);
  },
);
