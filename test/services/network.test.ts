import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { network } from '~/services/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

/** Subscribes, and returns the reported values with controls for the native side. */
function subscribeToNetwork(initialState: Promise<NetworkState>) {
  const nativeListeners = new Set<(state: NetworkState) => void>();
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });

  const reportedValues: boolean[] = [];
  return {
    reportedValues,
    unsubscribe: network.subscribe((isOnline) => reportedValues.push(isOnline)),
    emitState: (state: NetworkState) => nativeListeners.forEach((listener) => listener(state)),
  };
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the initial state %j is reported as isOnline %s', async (state, expectedValue) => {
  const { reportedValues } = subscribeToNetwork(Promise.resolve(state));
  await flushPromises();

  expect(reportedValues).toEqual([expectedValue]);
});

test('a failure to read the initial state is reported as online', async () => {
  const { reportedValues } = subscribeToNetwork(Promise.reject(new Error('Module unavailable')));
  await flushPromises();

  expect(reportedValues).toEqual([true]);
});

test('each change is reported after the initial state', async () => {
  const { reportedValues, emitState } = subscribeToNetwork(Promise.resolve({ isConnected: true }));
  await flushPromises();

  emitState({ isConnected: false });
  emitState({ isConnected: true });

  expect(reportedValues).toEqual([true, false, true]);
});

test('an initial state that arrives after a change is ignored', async () => {
  const { reportedValues, emitState } = subscribeToNetwork(Promise.resolve({ isConnected: true }));

  emitState({ isConnected: false });
  await flushPromises();

  expect(reportedValues).toEqual([false]);
});

test('nothing is reported after unsubscribing', async () => {
  const { reportedValues, emitState, unsubscribe } = subscribeToNetwork(Promise.resolve({}));

  unsubscribe();
  await flushPromises();
  emitState({ isConnected: false });

  expect(reportedValues).toEqual([]);
});
