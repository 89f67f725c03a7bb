import { deburr } from 'es-toolkit';

import { BACKBONE_CHECKLIST_KEY, KINGDOM_KEYS, RED_LIST_CATEGORY_NAMES } from './constants';
import {
  createJsonResponse,
  getValues,
  rejectUnknownParameters,
  requireEntity,
  selectPage,
} from './http';
import type { Endpoint, EndpointRequest } from './router';
import { serializeSpecies } from './serializeTaxon';
import type { FakeSpecies, FakeVernacularName } from './types';

const MAX_PAGE_SIZE = 1000;
const MAX_SUGGESTION_COUNT = 100;
const SEARCH_PARAMETERS = ['q', 'datasetKey', 'rank', 'status', 'higherTaxonKey', 'limit'];

const LANGUAGE_BY_TWO_LETTER_CODE: Partial<Record<string, string>> = {
  de: 'deu',
  en: 'eng',
  es: 'spa',
  fr: 'fra',
  nl: 'nld',
  pt: 'por',
};

function findSpecies({ url, pathParameters, data }: EndpointRequest): FakeSpecies {
  const species = data.species.find(({ speciesKey }) => speciesKey === Number(pathParameters.key));
  return requireEntity(species, url);
}

export const getSpecies: Endpoint = (request) => {
  rejectUnknownParameters(request.url, ['language']);
  const species = findSpecies(request);
  const language = LANGUAGE_BY_TWO_LETTER_CODE[request.headers.get('Accept-Language') ?? 'en'];
  const name = species.vernacularNames.find((item) => item.language === language);
  return createJsonResponse({ ...serializeSpecies(species), vernacularName: name?.vernacularName });
};

/** PostgreSQL sorts nulls first in descending order: unflagged, then true, then false. */
function getPreferredRank({ preferred }: FakeVernacularName): number {
  return [undefined, true, false].indexOf(preferred);
}

export const listVernacularNames: Endpoint = (request) => {
  rejectUnknownParameters(request.url, ['limit', 'offset']);
  const species = findSpecies(request);
  const names = species.vernacularNames
    .map((name) => ({ taxonKey: species.speciesKey, source: 'Sample checklist', ...name }))
    .sort(
      (left, right) =>
        getPreferredRank(left) - getPreferredRank(right) ||
        left.vernacularName.localeCompare(right.vernacularName, 'en'),
    );
  return createJsonResponse(selectPage(names, request.url, MAX_PAGE_SIZE));
};

export const getRedListCategory: Endpoint = (request) => {
  rejectUnknownParameters(request.url, []);
  const { scientificName, iucnRedListCategory: code = 'NE' } = findSpecies(request);
  const category = RED_LIST_CATEGORY_NAMES[code];
  return createJsonResponse({ category, scientificName, taxonomicStatus: 'ACCEPTED', code });
};

function splitIntoWords(text: string): string[] {
  return deburr(text.toLowerCase()).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Every species of the fake is an accepted backbone name at species rank. */
function filterSpecies({ url, data }: EndpointRequest): FakeSpecies[] {
  const matchesParameter = (name: string, actualValues: unknown[]) => {
    const values = getValues(url, name);
    return values.length === 0 || actualValues.some((value) => values.includes(String(value)));
  };
  return data.species.filter(
    ({ kingdom = '', higherTaxonKeys = [] }) =>
      matchesParameter('datasetKey', [BACKBONE_CHECKLIST_KEY]) &&
      matchesParameter('rank', ['SPECIES']) &&
      matchesParameter('status', ['ACCEPTED']) &&
      matchesParameter('higherTaxonKey', [KINGDOM_KEYS[kingdom]?.backbone, ...higherTaxonKeys]),
  );
}

function getSearchableNames(species: FakeSpecies, url: URL): string[] {
  const fields = getValues(url, 'qField');
  const includesField = (field: string) => fields.length === 0 || fields.includes(field);
  const vernacularNames = species.vernacularNames.map((name) => name.vernacularName);
  return [
    ...(includesField('SCIENTIFIC') ? [species.scientificName] : []),
    ...(includesField('VERNACULAR') ? vernacularNames : []),
  ];
}

/** Matches whole words only, because prefix matching is unconfirmed for this endpoint. */
export const handleSpeciesSearch: Endpoint = (request) => {
  const { url } = request;
  rejectUnknownParameters(url, [...SEARCH_PARAMETERS, 'qField', 'offset']);
  const queryWords = splitIntoWords(url.searchParams.get('q') ?? '');
  const matches = filterSpecies(request).filter((species) =>
    getSearchableNames(species, url)
      .map(splitIntoWords)
      .some((nameWords) => queryWords.every((word) => nameWords.includes(word))),
  );
  const page = selectPage(matches, url, MAX_PAGE_SIZE);
  const results = page.results.map((species) => ({
    ...serializeSpecies(species),
    vernacularNames: species.vernacularNames.map(({ vernacularName, language }) => ({
      vernacularName,
      language: language || undefined,
    })),
  }));
  return createJsonResponse({ ...page, count: matches.length, results, facets: [] });
};

/** Completes scientific names and returns a bare array. */
export const suggestSpecies: Endpoint = (request) => {
  const { url } = request;
  rejectUnknownParameters(url, SEARCH_PARAMETERS);
  const prefixes = splitIntoWords(url.searchParams.get('q') ?? '');
  const matches = filterSpecies(request).filter(({ canonicalName }) => {
    const nameWords = splitIntoWords(canonicalName);
    return prefixes.every((prefix) => nameWords.some((word) => word.startsWith(prefix)));
  });
  const suggestions = selectPage(matches, url, MAX_SUGGESTION_COUNT).results.map((species) => {
    const { authorship, taxonomicStatus, ...fields } = serializeSpecies(species);
    return { ...fields, status: taxonomicStatus, synonym: false };
  });
  return createJsonResponse(suggestions);
};
