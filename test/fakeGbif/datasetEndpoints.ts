import {
  createJsonResponse,
  getValues,
  rejectUnknownParameters,
  requireEntity,
  selectPage,
} from './http';
import type { Endpoint } from './router';

const MAX_PAGE_SIZE = 1000;

/** Unlike a search result, this response has no publisher name. */
export const getDataset: Endpoint = ({ url, pathParameters, data }) => {
  rejectUnknownParameters(url, []);
  const { publishingOrganizationTitle, ...dataset } = requireEntity(
    data.datasets.find(({ key }) => key === pathParameters.key),
    url,
  );
  const citationText = `${publishingOrganizationTitle}. ${dataset.title}. Occurrence dataset accessed via GBIF.org.`;
  return createJsonResponse({ ...dataset, type: 'OCCURRENCE', citation: { text: citationText } });
};

export const searchDatasets: Endpoint = ({ url, data }) => {
  rejectUnknownParameters(url, ['doi', 'limit', 'offset']);
  const dois = getValues(url, 'doi');
  const matches = data.datasets
    .filter(({ doi = '' }) => dois.length === 0 || dois.includes(doi))
    .map((dataset) => ({ ...dataset, type: 'OCCURRENCE' }));
  const page = selectPage(matches, url, MAX_PAGE_SIZE);
  return createJsonResponse({ ...page, count: matches.length, facets: [] });
};

export const getOrganization: Endpoint = ({ url, pathParameters: { key }, data }) => {
  rejectUnknownParameters(url, []);
  const dataset = data.datasets.find((item) => item.publishingOrganizationKey === key);
  const title = requireEntity(dataset, url).publishingOrganizationTitle;
  return createJsonResponse({ key, title });
};
