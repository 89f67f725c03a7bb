import { orderBy, uniq, uniqBy, upperFirst } from 'es-toolkit';

import { NAME_LANGUAGES } from './nameLanguages';
import type { CommonNames } from './species';

interface VernacularNameEntry {
  vernacularName: string;
  language: string;
}

const MAX_NAMES_PER_LANGUAGE = 5;
const NAME_LANGUAGE_CODES = new Set(NAME_LANGUAGES.map(({ code }) => code));

/** A comma or semicolon, Latin or CJK, that is not inside parentheses. */
const NAME_SEPARATOR = /[,;，；、](?![^(]*\))/;

function getLanguageCode({ language }: VernacularNameEntry): string {
  return language === 'nor' ? 'nob' : language;
}

function getComparisonKey(name: string): string {
  return name.toLowerCase();
}

function isAllCapitals(name: string): boolean {
  return name === name.toUpperCase() && name !== name.toLowerCase();
}

/** Returns groups in order of first appearance, which an object loses for integer-like keys. */
function groupInOrder<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

/** One entry can list several names. Each counts once for that entry. */
function splitNames({ vernacularName }: VernacularNameEntry): string[] {
  const names = vernacularName.normalize('NFC').replace(/\s+/g, ' ').split(NAME_SEPARATOR);
  return uniqBy(names.map((name) => name.trim()).filter(Boolean), getComparisonKey);
}

/** Returns the most frequent spelling, and one in all capitals only when there is no other. */
function selectSpelling(spellings: string[]): string {
  const candidates = uniq(spellings).map((spelling) => ({
    spelling,
    count: spellings.filter((other) => other === spelling).length,
  }));
  const [preferred] = orderBy(
    candidates,
    [({ spelling }) => isAllCapitals(spelling), 'count'],
    ['asc', 'desc'],
  );
  return preferred?.spelling ?? '';
}

function capitalizeName(name: string, languageCode: string): string {
  if (languageCode === 'nld') return upperFirst(name.replace(/^ij/, 'IJ'));
  if (languageCode === 'tur') return upperFirst(name.replace(/^i/, 'İ'));
  return upperFirst(name);
}

function rankLanguageNames(entries: VernacularNameEntry[], languageCode: string): string[] {
  const spellingGroups = groupInOrder(entries.flatMap(splitNames), getComparisonKey);
  const candidates = [...spellingGroups.values()].map((spellings, index) => ({
    name: selectSpelling(spellings),
    count: spellings.length,
    index,
  }));
  const rankedNames = orderBy(
    candidates,
    ['count', ({ name }) => isAllCapitals(name), 'index'],
    ['desc', 'asc', 'asc'],
  ).map(({ name }) => capitalizeName(name, languageCode));
  return uniqBy(rankedNames, getComparisonKey).slice(0, MAX_NAMES_PER_LANGUAGE);
}

/**
 * Orders each language's names by how many entries give them, ignoring case. Among equal counts,
 * names in all capitals (bird banding codes, for example) come last, and then the order of
 * `entries` decides. GBIF lists names alphabetically, so its first entry is rarely the usual name.
 */
export function rankCommonNames(entries: VernacularNameEntry[]): CommonNames {
  const supportedEntries = entries.filter((entry) =>
    NAME_LANGUAGE_CODES.has(getLanguageCode(entry)),
  );
  const commonNames: CommonNames = {};
  for (const [languageCode, languageEntries] of groupInOrder(supportedEntries, getLanguageCode)) {
    const names = rankLanguageNames(languageEntries, languageCode);
    if (names.length > 0) commonNames[languageCode] = names;
  }
  return commonNames;
}
