import { screen } from '@testing-library/react-native';
import { once, uniq, uniqWith, isEqual } from 'es-toolkit';
import { Image } from 'expo-image';
import { UrlTile } from 'react-native-maps';

import { FAKE_GBIF_BASE_URL } from '../fakeGbif';
import { createFakeLocationService } from '../fakeServices';
import { isPinUrl, moveMap, renderMap } from '../support/mapActions';
import { createSmallAreaServices } from '../support/renderTab';
import { isGalleryUrl, isRankingUrl } from '../support/requestLog';
import { enterText, exportList, saveArea } from '../support/tripActions';
import { openTab, pressControl, pressElement, selectGroup } from '../support/userActions';

import { createRequestHeaders } from '~/services/requestHeaders';

const PRECISE_FIX = { latitude: 43.76961234, longitude: 11.25578765, accuracyMeters: 7 };
const COORDINATE_PARAMETERS = ['geoDistance', 'decimalLatitude', 'decimalLongitude'];
const CRITERIA_PARAMETERS = `basisOfRecord checklistKey datasetKey day hasCoordinate
  hasGeospatialIssue iucnRedListCategory kingdomKey mediaType month occurrenceStatus speciesKey
  taxonKey year`.split(/\s+/);
const NAME_SEARCH_PARAMETERS = ['q', 'qField', 'rank', 'status'];
const TILE_PARAMETERS = ['bin', 'hexPerTile', 'srs', 'style'];
const PAGING_PARAMETER_PATTERN = /^(limit|offset|facet|(\w+\.)?facetLimit)$/;

function pressFirstItem(testId: string) {
  return pressElement(screen.getAllByTestId(testId)[0]);
}

/** Records the remote source and placeholder of every image that renders. */
function recordImageSources() {
  const sources = [];
  const { render } = Image.prototype;
  jest.spyOn(Image.prototype, 'render').mockImplementation(function () {
    const candidates = [this.props.source, this.props.placeholder].flat();
    sources.push(...candidates.filter((source) => /^https?:/.test(source?.uri)));
    return render.call(this);
  });
  return sources;
}

async function visitListsAndDetails() {
  await openTab('species');
  await pressFirstItem('species-item');
  await pressFirstItem('record-item');
  await pressControl(/^Photo 1 of/);
  await pressControl('Close');
  await pressControl('View source record', 'link');
  await pressControl('Back');
  await pressControl('Back');
  await openTab('gallery');
  await openTab('datasets');
  await pressFirstItem('dataset-item');
  await pressControl('Back');
}

async function searchExportAndSave() {
  await openTab('species');
  await selectGroup('Plants');
  await pressControl('Find a species');
  await enterText('Common or scientific name', 'oak');
  await pressControl('Back');
  await exportList('Photo checklist');
  await saveArea('Field trip');
}

/** Uses the whole app once, with the phone's request headers, and returns everything it sent. */
const recordTraffic = once(async () => {
  const location = createFakeLocationService({ fix: PRECISE_FIX });
  const services = {
    ...createSmallAreaServices({ location }),
    requestHeaders: createRequestHeaders(undefined),
  };
  const imageSources = recordImageSources();

  await renderMap(services);
  const tileUrl = new URL(screen.UNSAFE_getByType(UrlTile).props.urlTemplate);
  await moveMap(16.37, PRECISE_FIX);
  await visitListsAndDetails();
  await searchExportAndSave();

  const { requests } = services.gbif;
  const imageUrls = imageSources.map(({ uri }) => new URL(uri));
  const urls = [...requests.map(({ url }) => url), ...imageUrls, tileUrl];
  return { requests, imageSources, urls, actionLog: services.actionLog };
});

test.each([
  ['ranking', isRankingUrl],
  ['gallery', isGalleryUrl],
  ['pin', isPinUrl],
  ['name search', (url) => url.searchParams.has('q')],
  ['dataset', (url) => url.pathname.startsWith('/v1/dataset/')],
  ['image', (url) => url.pathname.startsWith('/v1/image/cache/fit-in/')],
  ['tile', (url) => url.pathname.startsWith('/v2/map/')],
])('the recorded run includes a %s URL', async (_kind, matches) => {
  const { urls } = await recordTraffic();

  expect(urls.some(matches)).toBe(true);
});

test("every request, image and tile goes to GBIF's host", async () => {
  const { urls } = await recordTraffic();

  expect(uniq(urls.map(({ origin }) => origin))).toEqual([FAKE_GBIF_BASE_URL]);
});

test('no request sends or stores cookies', async () => {
  const { requests } = await recordTraffic();

  expect(uniq(requests.map(({ credentials }) => credentials))).toEqual(['omit']);
});

test('the headers name only the app and its version', async () => {
  const { requests, imageSources } = await recordTraffic();
  const listDistinctHeaders = (items) =>
    uniqWith(
      items.map(({ headers }) => headers),
      isEqual,
    );
  const userAgent = expect.stringMatching(/^Nearwild\/\d+\.\d+\.\d+$/);

  expect(listDistinctHeaders(requests)).toEqual([
    { 'user-agent': userAgent, 'cache-control': 'no-cache, no-store' },
  ]);
  expect(listDistinctHeaders(imageSources)).toEqual([{ 'User-Agent': userAgent }]);
});

test('every query parameter is part of a search, so none can carry an identifier', async () => {
  const { urls } = await recordTraffic();
  const knownNames = [
    ...COORDINATE_PARAMETERS,
    ...CRITERIA_PARAMETERS,
    ...NAME_SEARCH_PARAMETERS,
    ...TILE_PARAMETERS,
  ];

  const unknownNames = uniq(urls.flatMap(({ searchParams }) => [...searchParams.keys()])).filter(
    (name) => !knownNames.includes(name) && !PAGING_PARAMETER_PATTERN.test(name),
  );

  expect(unknownNames).toEqual([]);
});

test('no URL has a number with more than four decimals', async () => {
  const { urls } = await recordTraffic();

  expect(urls.filter(({ href }) => /\d\.\d{5}/.test(decodeURIComponent(href)))).toEqual([]);
});

test('only occurrence searches carry coordinates', async () => {
  const { urls } = await recordTraffic();

  const urlsWithCoordinates = urls.filter(({ href }) => /43\.7|11\.2/.test(href));

  expect(uniq(urlsWithCoordinates.map(({ pathname }) => pathname))).toEqual([
    '/v1/occurrence/search',
  ]);
});

test('species profile requests carry no coordinates', async () => {
  const { urls } = await recordTraffic();
  const profileUrls = urls.filter(
    ({ searchParams }) => searchParams.get('basisOfRecord') === 'HUMAN_OBSERVATION',
  );

  const sentNames = profileUrls.flatMap(({ searchParams }) => [...searchParams.keys()]);

  expect(sentNames).toContain('speciesKey');
  expect(sentNames.filter((name) => COORDINATE_PARAMETERS.includes(name))).toEqual([]);
});

test('a source link carries only the record key', async () => {
  const { actionLog } = await recordTraffic();

  expect(actionLog.openedUrls).toEqual([
    expect.stringMatching(/^https:\/\/www\.gbif\.org\/occurrence\/\d+$/),
  ]);
});

test('the printed checklist embeds its images and loads nothing', async () => {
  const { actionLog } = await recordTraffic();
  const [html] = actionLog.printedPages;

  expect(html).toContain('src="data:image/');
  expect(html).not.toMatch(/(src="|url\(|<link[^>]*)https?:/);
});
