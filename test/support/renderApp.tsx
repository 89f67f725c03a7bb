import { act, render, screen } from '@testing-library/react-native';

import { createSampleData } from '../../dev/sampleData';
import { createFakeGbif } from '../fakeGbif';
import { createFakeServices } from '../fakeServices';

import { App } from '~/App';
import { GoogleMapView } from '~/services/map/GoogleMapView';

const TEST_START_TIME = new Date(2027, 0, 10, 9, 30);
/** Longer than the 400 ms debounce, shorter than the 2 s retry delay. */
const SETTLE_TIME_MS = 600;
/** React renders between steps, so a chain of dependent requests completes within one call. */
const TIME_STEP_MS = 50;
const MAX_STEP_COUNT = 40;

beforeEach(() => {
  // Response bodies are Node streams, which need the real task queues.
  jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
});

/** Advances the fake clock and lets requests and renders complete. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(durationMs / TIME_STEP_MS));
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Returns fake services whose GBIF answers from `data`, by default the project's sample data. */
export function createTestServices({ data = createSampleData(), ...overrides } = {}) {
  return {
    ...createFakeServices({ gbif: createFakeGbif(data), ...overrides }),
    MapView: GoogleMapView,
  };
}

/** Renders the whole app with the real map component, and waits for its first requests. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Quits the app, lets `elapsedMs` pass and starts it again on the same storage. */
export async function restartApp(services, { elapsedMs = 0 } = {}) {
  screen.unmount();
  await advanceTime(TIME_STEP_MS);
  jest.setSystemTime(Date.now() + elapsedMs);
  return renderApp(services);
}
