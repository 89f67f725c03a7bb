import * as fc from 'fast-check';

import { createFakeServices, DEFAULT_FIX } from '../../fakeServices';
import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

import { coordinatesSchema, roundCoordinates } from '~/lib/coordinates';
import { loadLocationStore } from '~/stores/locationStore';

function waitForPendingTasks() {
  return new Promise(setImmediate);
}

async function loadLastPosition(services) {
  await waitForPendingTasks();
  return (await loadLocationStore(services)).getState().lastPosition;
}

describe('last position', () => {
  test('any fix is restored after a restart, rounded to four decimals', () => {
    const coordinates = fc.record({
      latitude: fc.double({ min: -90, max: 90, noNaN: true }),
      longitude: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const property = fc.asyncProperty(coordinates, async (position) => {
      const services = createFakeServices();
      services.location.setState({ fix: { ...position, accuracyMeters: 5 } });

      await (await loadLocationStore(services)).getState().updateFix();

      expect(await loadLastPosition(services)).toEqual(roundCoordinates(position));
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any stored value gives valid coordinates or null', () => {
    const degrees = fc.oneof(fc.integer({ min: -400, max: 400 }), fc.jsonValue());
    const row = fc
      .record({ latitude: degrees, longitude: degrees })
      .map((fields) => JSON.stringify({ version: 1, fields }));
    const property = fc.asyncProperty(fc.oneof(row, fc.json(), fc.string()), async (value) => {
      const services = createFakeServices();
      services.keyValueStorage.items.set('lastPosition', value);

      const lastPosition = await loadLastPosition(services);

      expect(coordinatesSchema.nullable().safeParse(lastPosition).success).toBe(true);
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('clearLastPosition removes the stored position and keeps the fix', async () => {
    const services = createFakeServices();
    const store = await loadLocationStore(services);
    await store.getState().updateFix();

    await store.getState().clearLastPosition();

    expect(store.getState().fix).toMatchObject(DEFAULT_FIX);
    expect(await loadLastPosition(services)).toBeNull();
  });
});

describe('permission', () => {
  test('a fix that arrives after the permission was revoked is discarded', async () => {
    const services = createFakeServices();
    services.location.setState({ fixMode: 'deferred' });
    const store = await loadLocationStore(services);
    const locatePromise = store.getState().updateFix();
    await waitForPendingTasks();
    services.location.setState({ permission: 'denied' });
    await store.getState().checkPermission();

    services.location.deferredFixes[0].resolve();
    await locatePromise;

    expect(store.getState().fix).toBeNull();
  });

  test('a fix that fails because the permission was revoked reports the denial', async () => {
    const services = createFakeServices();
    const store = await loadLocationStore(services);
    services.location.setState({ permission: 'denied' });

    await store.getState().updateFix();

    expect(store.getState()).toMatchObject({ permission: 'denied', failure: null });
  });
});
