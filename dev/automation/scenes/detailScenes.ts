import { API_URL_PATTERN, type Scene } from './scene';
import { openFirstItem, openList, restartOffline, scrollBy } from './steps';

export const DETAIL_SCENES: Scene[] = [
  {
    name: 'species-detail',
    settings: { radiusMeters: 5_000 },
    show: (app) => openFirstItem(app, 'species'),
  },
  {
    name: 'species-detail-scrolled',
    async show(app) {
      await openFirstItem(app, 'species');
      await scrollBy(app, 520);
    },
  },
  {
    name: 'species-detail-loading',
    async show(app) {
      await openList(app, 'species');
      await app.waitUntilIdle();
      await app.holdRequests(API_URL_PATTERN);
      await openFirstItem(app, 'species');
    },
  },
  {
    name: 'species-detail-offline',
    async show(app) {
      await restartOffline(app);
      await openFirstItem(app, 'species');
      await app.waitForText(app.t('species.recordsOffline'));
    },
  },
  { name: 'record-detail', show: (app) => openFirstItem(app, 'gallery') },
  {
    name: 'record-detail-toast',
    async show(app) {
      await openFirstItem(app, 'gallery');
      await app.press(app.t('record.copyCitation'));
      await app.waitForText(app.t('record.citationCopied'));
    },
  },
  { name: 'dataset-detail', show: (app) => openFirstItem(app, 'datasets') },
  {
    name: 'dataset-detail-offline',
    async show(app) {
      await restartOffline(app);
      await openFirstItem(app, 'datasets');
      await app.waitForText(app.t('datasets.speciesOffline'));
    },
  },
  {
    name: 'photo-viewer',
    async show(app) {
      await openFirstItem(app, 'species');
      await app.waitUntilIdle();
      await app.pressFirstItem('carousel-photo');
      await app.page.getByTestId('photo-viewer').waitFor();
    },
  },
];
