import { createStore } from 'zustand';

import { createStoredFields } from './storedFields';

import { coordinatesSchema, roundCoordinates, type Coordinates } from '~/lib/coordinates';
import type { LocationFailure } from '~/lib/loadState';
import type { LocationFix, LocationPermission, LocationService, Services } from '~/services/types';

const FIX_TIMEOUT_MS = 20_000;
/** A hiker covers most of the default 1 km radius in this time. */
const MAX_FIX_AGE_MS = 10 * 60_000;

export interface LocationState {
  permission: LocationPermission;
  /** True once the system prompt has been requested and has not granted the permission. */
  wasPromptRefused: boolean;
  isLocating: boolean;
  failure: LocationFailure | null;
  fix: (LocationFix & { fixedAt: number }) | null;
  /** The rounded position of an earlier launch. It selects cached results; no tab sends it. */
  lastPosition: Coordinates | null;
  checkPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  updateFix(): Promise<void>;
  updateOutdatedFix(): Promise<void>;
  clearLastPosition(): Promise<void>;
}

async function requestFix(location: LocationService): Promise<LocationFix | LocationFailure> {
  try {
    return (await location.isEnabled()) ? await location.getFix() : 'locationDisabled';
  } catch {
    return 'locationUnavailable';
  }
}

function requestFixWithTimeout(location: LocationService) {
  return new Promise<LocationFix | LocationFailure>((resolve) => {
    const timer = setTimeout(() => resolve('locationTimeout'), FIX_TIMEOUT_MS);
    void requestFix(location).then((outcome) => {
      clearTimeout(timer);
      resolve(outcome);
    });
  });
}

export async function loadLocationStore({ location, keyValueStorage }: Services) {
  const storedPosition = createStoredFields(keyValueStorage, 'lastPosition');
  const [initialPermission, storedCoordinates] = await Promise.all([
    location.getPermission().catch(() => 'undetermined' as const),
    storedPosition.readFields().catch(() => null),
  ]);
  let latestAttemptId = 0;

  return createStore<LocationState>()((set, get) => {
    function setPermission(permission: LocationPermission) {
      if (permission === 'granted') return set({ permission, wasPromptRefused: false });
      latestAttemptId += 1;
      set({ permission, fix: null, isLocating: false, failure: null });
    }

    return {
      permission: initialPermission,
      wasPromptRefused: false,
      isLocating: false,
      failure: null,
      fix: null,
      lastPosition: coordinatesSchema.safeParse(storedCoordinates).data ?? null,

      async checkPermission() {
        setPermission(await location.getPermission().catch(() => get().permission));
      },

      async requestPermission() {
        const permission = await location.requestPermission().catch(() => 'denied' as const);
        set({ wasPromptRefused: permission !== 'granted' });
        setPermission(permission);
      },

      async updateFix() {
        if (get().permission !== 'granted') return;
        const attemptId = ++latestAttemptId;
        set({ isLocating: true, failure: null });
        const outcome = await requestFixWithTimeout(location);
        if (attemptId !== latestAttemptId) return;

        if (typeof outcome === 'string') {
          set({ isLocating: false, failure: outcome });
          // A revoked permission also surfaces as a failed fix.
          return get().checkPermission();
        }
        set({ isLocating: false, fix: { ...outcome, fixedAt: Date.now() } });
        // A failed write only costs the instant results of the next launch.
        storedPosition.mergeFields(roundCoordinates(outcome)).catch(() => undefined);
      },

      async updateOutdatedFix() {
        const { fix, failure, isLocating, updateFix } = get();
        const isOutdated = !fix || failure !== null || Date.now() - fix.fixedAt > MAX_FIX_AGE_MS;
        if (isOutdated && !isLocating) await updateFix();
      },

      async clearLastPosition() {
        set({ lastPosition: null });
        await storedPosition.removeRow();
      },
    };
  });
}
