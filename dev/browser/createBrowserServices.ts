import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Coordinates } from '~/lib/coordinates';
import type { Services } from '~/services/types';

import type { Fault } from '../../test/fakeGbif/faults';
import { createInterceptor } from '../../test/fakeGbif/interceptor';
import { createFakeLocationService, DEFAULT_FIX } from '../../test/fakeServices/location';
import { createFakeNetworkService, restrictFetchToOnline } from '../../test/fakeServices/network';
import { BrowserMapView } from '../map/BrowserMapView';
import type { PreviewConfig } from '../previewConfig';

import type { PreviewParameters, Scenario } from './previewParameters';
import { clearStorageOfOtherData, openBrowserFileStorage } from './storage';
import { createBrowserSystemActions } from './systemActions';

const INACCURATE_FIX_METERS = 3_000;

const FAULT_BY_SCENARIO: Partial<Record<Scenario, Fault>> = {
  busy: { type: 'status', status: 429 },
  slow: { type: 'delay', delayMs: 2_500 },
  hang: { type: 'hang' },
};

function createLocationService(parameters: PreviewParameters, defaultLocation: Coordinates) {
  const { permission, scenario } = parameters;
  return createFakeLocationService({
    permission,
    promptAnswer: permission === 'denied' ? 'denied' : 'granted',
    isEnabled: scenario !== 'location-disabled',
    fixMode: scenario === 'no-fix' ? 'deferred' : 'immediate',
    fix: {
      latitude: parameters.latitude ?? defaultLocation.latitude,
      longitude: parameters.longitude ?? defaultLocation.longitude,
      accuracyMeters:
        scenario === 'inaccurate' ? INACCURATE_FIX_METERS : DEFAULT_FIX.accuracyMeters,
    },
  });
}

function createNetworkService(scenario?: Scenario) {
  const network = createFakeNetworkService({
    isOnline: navigator.onLine && scenario !== 'offline',
  });
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

function createScenarioFetch(scenario?: Scenario): Services['fetch'] {
  const interceptor = createInterceptor((url, init) => window.fetch(url, init));
  const fault = scenario && FAULT_BY_SCENARIO[scenario];
  if (fault) interceptor.addFault(fault);
  return interceptor.fetch;
}

export async function createBrowserServices(
  gbifBaseUrl: string,
  config: PreviewConfig,
  parameters: PreviewParameters,
): Promise<Services> {
  await clearStorageOfOtherData(config.dataId);
  const location = createLocationService(parameters, config.defaultLocation);
  const network = createNetworkService(parameters.scenario);
  return {
    fetch: restrictFetchToOnline(createScenarioFetch(parameters.scenario), network),
    gbifBaseUrl,
    requestHeaders: { api: {}, image: {} },
    location,
    network,
    // AsyncStorage uses localStorage in a browser.
    keyValueStorage: AsyncStorage,
    fileStorage: await openBrowserFileStorage(),
    ...createBrowserSystemActions(location),
    MapView: parameters.scenario === 'no-map-key' ? null : BrowserMapView,
  };
}
