import * as fc from 'fast-check';

import { CENTERS_METERS, GROUP_LABELS, RADIUS_LABELS } from './faultArea';

const STEP_COUNT = 14;

const fault = fc.constantFrom(
  { type: 'status', status: 429 },
  { type: 'status', status: 429, retryAfterSeconds: 10 },
  { type: 'status', status: 500 },
  { type: 'status', status: 503 },
  { type: 'hang' },
  { type: 'networkFailure' },
  { type: 'htmlBody' },
  { type: 'truncatedJson' },
  // Later requests overtake a delayed one, which reorders the responses.
  { type: 'delay', delayMs: 700 },
  { type: 'delay', delayMs: 4_000 },
);

function defineAction(name: string, weight: number, parameters = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...parameters }) };
}

const action = fc.oneof(
  defineAction('selectGroup', 5, { group: fc.constantFrom(...GROUP_LABELS) }),
  defineAction('selectRadius', 3, {
    radiusMeters: fc.constantFrom(...Object.keys(RADIUS_LABELS).map(Number)),
  }),
  defineAction('openTab', 6, { tab: fc.constantFrom('map', 'species', 'gallery', 'datasets') }),
  defineAction('moveAndRefresh', 3, {
    centerMeters: fc.constantFrom(...CENTERS_METERS),
    fixMode: fc.constantFrom('immediate', 'immediate', 'failing', 'deferred'),
  }),
  defineAction('pullToRefresh', 2),
  defineAction('clearCache', 1),
  defineAction('updateSavedArea', 1),
  defineAction('restartApp', 2, { elapsedHours: fc.constantFrom(0, 0, 1, 25) }),
  defineAction('addFault', 6, {
    fault,
    count: fc.constantFrom(1, 2, 5, 30),
    /** The fault applies to every request, or to every second or third. */
    period: fc.constantFrom(1, 1, 2, 3),
  }),
  defineAction('toggleNetwork', 1),
  defineAction('setStorageMode', 2, {
    mode: fc.constantFrom('healthy', 'nearlyFull', 'full', 'unreadable'),
  }),
);

/** The waits end within the debounce, before the retry, after it, and after the timeout. */
const step = fc.record({ action, waitMs: fc.constantFrom(50, 50, 300, 600, 600, 2_500, 16_000) });

/** The same seed always gives the same steps. */
export function generateSequence(seed: number) {
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}
