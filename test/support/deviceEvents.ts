import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DEFAULT_FIX } from '../fakeServices';

import { advanceTime } from './renderApp';

export async function changeNetworkStatus({ network }, { isOnline }) {
  act(() => network.setOnline(isOnline));
  await advanceTime();
}

/** Resolves a getFix() call of a location service whose fixMode is 'deferred'. */
export async function resolveFix({ location }, callIndex: number, coordinates = {}) {
  location.deferredFixes[callIndex].resolve({ ...DEFAULT_FIX, ...coordinates });
  await advanceTime();
}

/** Lets `elapsedMs` pass without running timers, as in a suspended app, then reports 'active'. */
export async function returnToForeground({ elapsedMs = 0 } = {}) {
  jest.setSystemTime(Date.now() + elapsedMs);
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.lastCall)
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => void listener('active')));
  await advanceTime();
}
