import type { Scene } from './scene';
import { openList } from './steps';

export const LOCATION_SCENES: Scene[] = [
  {
    name: 'permission',
    parameters: { permission: 'undetermined' },
    show: (app) => app.waitForText(app.t('permission.title')),
  },
  {
    name: 'permission-denied',
    parameters: { permission: 'denied' },
    show: (app) => app.waitForText(app.t('permission.deniedTitle')),
  },
  {
    name: 'location-pending',
    parameters: { scenario: 'no-fix' },
    show: (app) => app.waitForText(app.t('map.locating')),
  },
  {
    name: 'location-disabled',
    parameters: { scenario: 'location-disabled' },
    show: (app) => app.waitForText(app.t('failure.locationDisabled')),
  },
  {
    name: 'location-inaccurate',
    parameters: { scenario: 'inaccurate' },
    async show(app) {
      await openList(app, 'species');
      await app.waitForText(app.t('header.lowAccuracy'));
    },
  },
  {
    name: 'center-picker',
    async show(app) {
      await app.press(app.t('header.choosePlace'));
      await app.waitForText(app.t('searchCenterPicker.hint'));
    },
  },
  {
    name: 'center-picker-error',
    async show(app) {
      await app.press(app.t('header.choosePlace'));
      await app.fillField(app.t('searchCenterPicker.coordinates'), '95.1, 21.2');
      await app.press(app.t('searchCenterPicker.searchHere'));
      await app.waitForText(app.t('searchCenterPicker.errors.latitudeOutOfRange'));
    },
  },
  {
    name: 'center-picker-without-key',
    parameters: { scenario: 'no-map-key' },
    async show(app) {
      await app.press(app.t('header.choosePlace'));
      await app.waitForText(app.t('searchCenterPicker.hintWithoutMap'));
    },
  },
  {
    name: 'manual-center',
    async show(app) {
      await openList(app, 'species');
      await app.press(app.t('header.choosePlace'));
      await app.press(app.t('searchCenterPicker.searchHere'));
      await app.waitForText(app.t('header.chosenPlace'));
    },
  },
];
