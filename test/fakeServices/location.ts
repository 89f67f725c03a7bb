import { DEFAULT_LOCATION } from '../fakeGbif/builders';

import type { LocationFix, LocationPermission, LocationService } from '~/services/types';

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the user answers when requestPermission() is called without a granted permission. */
  promptAnswer: LocationPermission;
  isEnabled: boolean;
  fix: LocationFix;
  /** 'deferred' keeps each getFix() pending until the test resolves it, possibly never. */
  fixMode: 'immediate' | 'deferred' | 'failing';
}

export interface FakeLocationService extends LocationService {
  /** One entry per deferred getFix() call, oldest first. `resolve` defaults to the current fix. */
  deferredFixes: { resolve(fix?: LocationFix): void }[];
  callCounts: { requestPermission: number; getFix: number };
  setState(changes: Partial<FakeLocationState>): void;
}

export const DEFAULT_FIX: LocationFix = { ...DEFAULT_LOCATION, accuracyMeters: 12 };

export function createFakeLocationService(
  overrides: Partial<FakeLocationState> = {},
): FakeLocationService {
  const state: FakeLocationState = {
    permission: 'granted',
    promptAnswer: 'granted',
    isEnabled: true,
    fix: DEFAULT_FIX,
    fixMode: 'immediate',
    ...overrides,
  };
  const deferredFixes: FakeLocationService['deferredFixes'] = [];
  const callCounts = { requestPermission: 0, getFix: 0 };

  return {
    deferredFixes,
    callCounts,
    setState(changes) {
      Object.assign(state, changes);
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      callCounts.requestPermission += 1;
      if (state.permission !== 'granted') state.permission = state.promptAnswer;
      return state.permission;
    },
    isEnabled: async () => state.isEnabled,
    async getFix() {
      callCounts.getFix += 1;
      if (state.permission !== 'granted') {
        throw new Error(`getFix requires permission 'granted', received '${state.permission}'`);
      }
      if (!state.isEnabled || state.fixMode === 'failing') {
        throw new Error('The current location is unavailable');
      }
      if (state.fixMode === 'immediate') return state.fix;
      return new Promise((resolve) => {
        deferredFixes.push({ resolve: (fix = state.fix) => resolve(fix) });
      });
    },
  };
}
