import { isFunction, omitBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createFakeKeyValueStorage, createFakeServices } from '../../fakeServices';
import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

// Phones hold rows of this format. Never edit it: a new format needs a migration and a new fixture.
import VERSION_1_ROW from './settingsVersion1.json';

import { EMPTY_FILTERS, GROUPS, RADIUS_STEPS_METERS } from '~/lib/searchQuery';
import { loadSettingsStore } from '~/stores/settingsStore';

const DEFAULT_SETTINGS = {
  radiusMeters: 1_000,
  group: 'all',
  filters: EMPTY_FILTERS,
  manualSearchCenter: null,
  unit: 'metric',
  nameLanguage: 'eng',
  appLanguage: 'system',
  appearance: 'system',
  speciesLayout: 'list',
};

function createStorage(row: unknown) {
  return createFakeKeyValueStorage({ settings: JSON.stringify(row) });
}

function loadStore(keyValueStorage = createFakeKeyValueStorage(), overrides = {}) {
  return loadSettingsStore({
    services: createFakeServices({ keyValueStorage, ...overrides }),
    freeStorage: async () => undefined,
    onSaveFailure: () => undefined,
  });
}

async function loadSettings(keyValueStorage?, overrides?) {
  return omitBy((await loadStore(keyValueStorage, overrides)).getState(), isFunction);
}

function waitForWrites() {
  return new Promise(setImmediate);
}

describe('loading', () => {
  test('an empty storage gives the defaults', async () => {
    expect(await loadSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test.each([
    ['us', 'imperial'],
    ['uk', 'imperial'],
    ['metric', 'metric'],
    [null, 'metric'],
  ])('the measurement system %s gives the default unit %s', async (measurementSystem, unit) => {
    const locale = { languageTags: ['en'], measurementSystem };

    expect(await loadSettings(undefined, { locale })).toMatchObject({ unit });
  });

  test('a version 1 row keeps every field', async () => {
    expect(await loadSettings(createStorage(VERSION_1_ROW))).toMatchObject(VERSION_1_ROW.fields);
  });

  test('an animalGroup is dropped when the stored group is not animals', async () => {
    const row = { version: 1, fields: { ...VERSION_1_ROW.fields, group: 'protists' } };

    expect(await loadSettings(createStorage(row))).toMatchObject({
      group: 'all',
      filters: { animalGroup: null, months: [4, 5] },
    });
  });

  test('any text that is not a settings row gives the defaults', () => {
    const property = fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (settings) => {
      expect(await loadSettings(createFakeKeyValueStorage({ settings }))).toEqual(DEFAULT_SETTINGS);
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any invalid field gives its default and keeps the other fields', () => {
    const filters = { ...VERSION_1_ROW.fields.filters, animalGroup: null };
    const fields = { ...VERSION_1_ROW.fields, filters };
    const fieldName = fc.constantFrom(...Object.keys(fields));
    const property = fc.asyncProperty(fieldName, fc.jsonValue(), async (name, value) => {
      const storage = createStorage({ version: 1, fields: { ...fields, [name]: value } });

      expect(await loadSettings(storage)).toEqual({ ...fields, [name]: DEFAULT_SETTINGS[name] });
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('saving', () => {
  test('changes are written in the version 1 format', async () => {
    const storage = createFakeKeyValueStorage();

    (await loadStore(storage)).getState().updateSettings(VERSION_1_ROW.fields);
    await waitForWrites();

    expect(JSON.parse(storage.items.get('settings'))).toEqual(VERSION_1_ROW);
  });

  test('any sequence of changes is restored after a restart', () => {
    const change = fc.record(
      {
        radiusMeters: fc.constantFrom(...RADIUS_STEPS_METERS),
        group: fc.constantFrom(...GROUPS),
        unit: fc.constantFrom('metric', 'imperial'),
      },
      { requiredKeys: [] },
    );
    const property = fc.asyncProperty(fc.array(change), async (changes) => {
      const storage = createFakeKeyValueStorage();

      changes.forEach((await loadStore(storage)).getState().updateSettings);
      await waitForWrites();

      expect(await loadSettings(storage)).toEqual(
        Object.assign({ ...DEFAULT_SETTINGS }, ...changes),
      );
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a change keeps the stored fields that could not be read at start-up', async () => {
    const storage = createStorage(VERSION_1_ROW);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

    (await loadStore(storage)).getState().updateSettings({ radiusMeters: 500 });
    await waitForWrites();

    expect(await loadSettings(storage)).toEqual({ ...VERSION_1_ROW.fields, radiusMeters: 500 });
  });

  test('a change that could not be saved is written with the next one', async () => {
    const storage = createFakeKeyValueStorage();
    const { updateSettings } = (await loadStore(storage)).getState();
    storage.setFull(true);
    updateSettings({ radiusMeters: 500 });
    await waitForWrites();
    storage.setFull(false);

    updateSettings({ unit: 'imperial' });
    await waitForWrites();

    expect(await loadSettings(storage)).toMatchObject({ radiusMeters: 500, unit: 'imperial' });
  });
});
