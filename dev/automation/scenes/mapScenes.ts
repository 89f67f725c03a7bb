import type { AppDriver } from '../appDriver';

import { EMPTY_LOCATION, type Scene } from './scene';
import { openFirstItem } from './steps';

async function zoomToPins(app: AppDriver) {
  await app.press(app.t('map.zoomInHint'));
  await app.page.getByTestId('record-list').waitFor({ state: 'attached' });
}

async function expandSheet(app: AppDriver) {
  await app.waitUntilIdle();
  await app.page.locator('[aria-expanded="false"]').click();
}

export const MAP_SCENES: Scene[] = [
  {
    name: 'map-heatmap',
    settings: { radiusMeters: 5_000 },
    show: (app) => app.waitForText(app.t('map.allSpecies')),
  },
  { name: 'map-top-species', show: expandSheet },
  { name: 'map-pins', show: zoomToPins },
  {
    name: 'map-records',
    async show(app) {
      await zoomToPins(app);
      await expandSheet(app);
    },
  },
  {
    name: 'map-one-species',
    async show(app) {
      await openFirstItem(app, 'species');
      await app.press(app.t('species.showOnMap'));
      await app.waitForText(app.t('map.zoomInHint'));
    },
  },
  {
    name: 'map-long-press',
    async show(app) {
      await app.waitUntilIdle();
      await app.page.getByTestId('map-content').hover({ position: { x: 100, y: 130 } });
      await app.page.mouse.down();
      await app.waitForText(app.t('searchCenterPicker.searchHere'));
      await app.page.mouse.up();
    },
  },
  {
    name: 'map-loading',
    parameters: { scenario: 'hang' },
    show: (app) => app.getControl(app.t('state.loading')).waitFor(),
  },
  {
    name: 'map-empty',
    parameters: EMPTY_LOCATION,
    show: (app) => app.waitForText(app.t('empty.widen', { radius: '2 km' })),
  },
  {
    name: 'map-offline',
    parameters: { scenario: 'offline' },
    show: (app) => app.waitForText(app.t('state.offlineTitle')),
  },
  {
    name: 'map-without-key',
    parameters: { scenario: 'no-map-key' },
    show: (app) => app.getItems('record-item').first().waitFor(),
  },
];
