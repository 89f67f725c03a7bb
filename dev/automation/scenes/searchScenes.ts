import type { AppDriver } from '../appDriver';

import { API_URL_PATTERN, type Scene } from './scene';
import { openList, openSheet, restartOffline } from './steps';

async function openSpeciesSheet(app: AppDriver, buttonLabel: string) {
  await openList(app, 'species');
  await openSheet(app, buttonLabel);
}

async function findSpecies(app: AppDriver, searchText: string) {
  await app.press(app.t('find.title'));
  await app.fillField(app.t('find.field'), searchText);
}

export const SEARCH_SCENES: Scene[] = [
  { name: 'radius', show: (app) => openSpeciesSheet(app, app.t('header.radius')) },
  { name: 'filters', show: (app) => openSpeciesSheet(app, app.t('filters.title')) },
  {
    name: 'filters-expanded',
    async show(app) {
      await openSpeciesSheet(app, app.t('filters.title'));
      await app.press(app.t('animalGroup.birds'), 'checkbox');
      await app.press(app.t('filters.thisMonth'), 'radio');
      await app.press(app.t('filters.chooseMonths'), 'radio');
      await app.press(app.t('filters.chooseYears'), 'radio');
      await app.press(app.t('filters.observationsOnly'), 'switch');
    },
  },
  {
    name: 'filters-threatened',
    settings: { radiusMeters: 100_000 },
    async show(app) {
      await openSpeciesSheet(app, app.t('filters.title'));
      await app.press(app.t('filters.threatenedOnly'), 'switch');
      await app.press(app.t('common.done'));
      await app.getControl(app.t('header.activeFilters', { count: 1 })).waitFor();
    },
  },
  {
    name: 'find',
    async show(app) {
      await app.press(app.t('find.title'));
      await app.waitForText(app.t('find.promptTitle'));
    },
  },
  {
    name: 'find-results',
    async show(app) {
      await findSpecies(app, 'Turdus');
      await app.getItems('species-item').first().waitFor();
    },
  },
  {
    name: 'find-empty',
    async show(app) {
      await findSpecies(app, 'Unicorn');
      await app.waitForText(app.t('find.emptyTitle'));
    },
  },
  {
    name: 'find-offline',
    async show(app) {
      await restartOffline(app);
      await findSpecies(app, 'Passer');
      await app.waitForText(app.t('find.localOnly'));
    },
  },
  { name: 'export', show: (app) => openSpeciesSheet(app, app.t('export.title')) },
  {
    name: 'export-progress',
    async show(app) {
      await openSpeciesSheet(app, app.t('export.title'));
      await app.waitUntilIdle();
      await app.holdRequests(API_URL_PATTERN);
      await app.press(app.t('export.csv'));
      await app.waitForText(app.t('export.preparing'));
    },
  },
];
