import { EMPTY_LOCATION, type Scene } from './scene';
import { openList, restartOffline, scrollBy } from './steps';

const LIST_TABS = ['species', 'gallery', 'datasets'] as const;
const SEARCH_URL_PATTERN = /\/v1\/occurrence\/search/;

export const LIST_SCENES: Scene[] = [
  ...LIST_TABS.flatMap((tab): Scene[] => [
    { name: tab, settings: { radiusMeters: 5_000 }, show: (app) => openList(app, tab) },
    {
      name: `${tab}-loading`,
      parameters: { scenario: 'hang' },
      async show(app) {
        await app.openTab(tab);
        await app.getControl(app.t('state.loading'), 'progressbar').waitFor();
      },
    },
    {
      name: `${tab}-empty`,
      parameters: EMPTY_LOCATION,
      async show(app) {
        await app.openTab(tab);
        await app.waitForText(app.t('empty.widenHint'));
      },
    },
  ]),
  {
    name: 'gallery-next-page-error',
    settings: { radiusMeters: 100_000 },
    async show(app) {
      await openList(app, 'gallery');
      await app.waitUntilIdle();
      await app.page.route(SEARCH_URL_PATTERN, (route) => route.fulfill({ status: 429 }));
      await scrollBy(app, 10_000);
      await app.waitForText(app.t('failure.busy'));
      await scrollBy(app, 10_000);
    },
  },
  {
    name: 'species-cards',
    settings: { speciesLayout: 'cards' },
    show: (app) => openList(app, 'species'),
  },
  {
    name: 'species-error',
    parameters: { scenario: 'busy' },
    async show(app) {
      await app.openTab('species');
      await app.waitForText(app.t('failure.busy'));
    },
  },
  {
    name: 'species-error-with-results',
    async show(app) {
      await openList(app, 'species');
      await app.waitUntilIdle();
      await app.restart({ scenario: 'busy' });
      await openList(app, 'species');
      await app.press(app.t('header.refresh'));
      await app.waitForText(app.t('failure.busy'));
    },
  },
  {
    name: 'species-offline',
    parameters: { scenario: 'offline' },
    async show(app) {
      await app.openTab('species');
      await app.waitForText(app.t('state.offlineMessage'));
    },
  },
  {
    name: 'species-offline-with-results',
    async show(app) {
      await openList(app, 'species');
      await restartOffline(app);
      await openList(app, 'species');
    },
  },
];
