import { range } from 'es-toolkit';
import { Dimensions } from 'react-native';

import { advanceTime, renderApp } from '../../support/renderApp';

import { createFaultSession } from './faultSession';
import {
  expectExactResults,
  expectHeaderShowsSettings,
  expectNoLoadingIndicator,
  expectResultsMatchHeader,
  expectSavedAreaIntact,
} from './invariants';
import { generateSequence } from './sequences';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 5);
/**
 * A 20 s fix, then the ranking, a profile and its fallback look-up in sequence, each of which can
 * meet a 10 s Retry-After and the 15 s timeout.
 */
const MAX_LOADING_TIME_MS = 20_000 + 3 * 25_000;

beforeEach(() => {
  // At a phone's width the map opens below pin zoom, where its sheet shows the record count.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.spyOn(console, 'error');
});

// The recorded calls of mocked modules would keep every sequence's app in memory.
afterEach(() => jest.clearAllMocks());

// Jest itself fails a test during which a promise is rejected unhandled.
test.each(range(1, SEQUENCE_COUNT + 1))('seed %i: faults break no invariant', async (seed) => {
  const { services, model, actions } = await createFaultSession();
  await renderApp(services);

  for (const { action, waitMs } of generateSequence(seed)) {
    await actions[action.name](action);
    expectResultsMatchHeader(model);
    await advanceTime(waitMs);
    expectResultsMatchHeader(model);
    expectHeaderShowsSettings(model);
  }

  await advanceTime(MAX_LOADING_TIME_MS);
  expectNoLoadingIndicator();
  expectResultsMatchHeader(model);

  await actions.removeFaults();
  await actions.moveAndRefresh({ centerMeters: 0, fixMode: 'immediate' });
  await advanceTime(MAX_LOADING_TIME_MS);
  expectExactResults(model);

  await actions.restartApp({ elapsedHours: 0 });
  await advanceTime();
  expectHeaderShowsSettings(model);
  await expectSavedAreaIntact(services);
  expect(console.error).not.toHaveBeenCalled();
});
