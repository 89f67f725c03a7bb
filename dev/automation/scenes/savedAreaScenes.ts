import type { AppDriver } from '../appDriver';

import type { Scene } from './scene';
import { openList } from './steps';

const AREA_NAME = 'Spring field trip';
const IMAGE_URL_PATTERN = /\/v1\/image\//;

async function openSaveScreen(app: AppDriver) {
  await openList(app, 'species');
  await app.press(app.t('savedAreas.saveTitle'));
  await app.waitForText(app.t('savedAreas.contents'));
}

async function startSaving(app: AppDriver) {
  await app.fillField(app.t('savedAreas.name'), AREA_NAME);
  await app.press(app.t('savedAreas.save'));
}

async function saveArea(app: AppDriver) {
  await openSaveScreen(app);
  await startSaving(app);
  await app.getItems('saved-area-item').waitFor();
}

async function openSavedAreas(app: AppDriver) {
  await app.openTab('about');
  await app.press(app.t('savedAreas.title'));
}

async function openAreaSheet(app: AppDriver) {
  await saveArea(app);
  // The restart removes the toast.
  await app.restart();
  await openSavedAreas(app);
  await app.pressFirstItem('saved-area-item');
  await app.page.getByRole('dialog').waitFor();
}

const SCENES: Scene[] = [
  { name: 'save-area', show: openSaveScreen },
  {
    name: 'save-area-error',
    async show(app) {
      await openSaveScreen(app);
      await app.press(app.t('savedAreas.save'));
      await app.waitForText(app.t('savedAreas.nameRequired'));
    },
  },
  {
    name: 'saved-areas-saving',
    async show(app) {
      await openSaveScreen(app);
      await app.holdRequests(IMAGE_URL_PATTERN);
      await startSaving(app);
      await app.waitForText(app.t('savedAreas.saving', { name: AREA_NAME }));
    },
  },
  {
    name: 'saved-areas-failed',
    async show(app) {
      await openSaveScreen(app);
      await app.page.context().setOffline(true);
      await startSaving(app);
      await app.waitForText(app.t('savedAreas.notSaved', { name: AREA_NAME }));
    },
  },
  {
    name: 'saved-areas-empty',
    async show(app) {
      await openSavedAreas(app);
      await app.waitForText(app.t('savedAreas.emptyTitle'));
    },
  },
  { name: 'saved-areas', show: saveArea },
  { name: 'saved-area-actions', show: openAreaSheet },
  {
    name: 'saved-area-delete',
    async show(app) {
      await openAreaSheet(app);
      await app.press(app.t('savedAreas.delete'));
      await app.waitForText(app.t('savedAreas.deleteMessage'));
    },
  },
  {
    name: 'saved-area-rename',
    async show(app) {
      await openAreaSheet(app);
      await app.press(app.t('savedAreas.rename'));
      await app.waitForText(app.t('savedAreas.saveName'));
    },
  },
  {
    name: 'saved-area-offline',
    async show(app) {
      await saveArea(app);
      await app.restart();
      await app.openTab('about');
      await app.press(app.t('settings.clearCache'));
      await app.waitForText(app.t('settings.cacheCleared'));
      await app.restart({ scenario: 'offline' });
      await openList(app, 'species');
    },
  },
];

/** A small radius keeps the downloads short. */
export const SAVED_AREA_SCENES = SCENES.map((scene): Scene => ({
  ...scene,
  settings: { radiusMeters: 250 },
}));
