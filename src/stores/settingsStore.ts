import { createStore } from 'zustand';

import { createStoredFields } from './storedFields';

import { roundCoordinates, type Coordinates } from '~/lib/coordinates';
import type { Group, SearchFilters } from '~/lib/searchQuery';
import { parseSettings, type Settings } from '~/lib/settings';
import type { Services } from '~/services/types';

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
  setGroup(group: Group): void;
  updateFilters(changes: Partial<SearchFilters>): void;
  setManualSearchCenter(coordinates: Coordinates | null): void;
}

interface SettingsStoreOptions {
  services: Services;
  /** Called after a failed write, before the second attempt. */
  freeStorage: () => Promise<void>;
  onSaveFailure: () => void;
}

export async function loadSettingsStore(options: SettingsStoreOptions) {
  const { services, freeStorage, onSaveFailure } = options;
  const storedFields = createStoredFields(services.keyValueStorage, 'settings');
  const fields = await storedFields.readFields().catch(() => ({}));
  /** Every change since start-up, so that a later write also stores what a failed one did not. */
  const changedSettings: Partial<Settings> = {};

  async function saveChanges() {
    try {
      await storedFields.mergeFields(changedSettings);
    } catch {
      await freeStorage();
      await storedFields.mergeFields(changedSettings);
    }
  }

  return createStore<SettingsState>()((set, get) => ({
    ...parseSettings(fields, services.getDeviceLocale()),

    updateSettings(changes) {
      set(changes);
      Object.assign(changedSettings, changes);
      saveChanges().catch(onSaveFailure);
    },

    setGroup(group) {
      const { filters, updateSettings } = get();
      const animalGroup = group === 'animals' ? filters.animalGroup : null;
      updateSettings({ group, filters: { ...filters, animalGroup } });
    },

    updateFilters(changes) {
      const { group, updateSettings } = get();
      const filters = { ...get().filters, ...changes };
      updateSettings({ filters, group: filters.animalGroup ? 'animals' : group });
    },

    setManualSearchCenter(coordinates) {
      get().updateSettings({ manualSearchCenter: coordinates && roundCoordinates(coordinates) });
    },
  }));
}
