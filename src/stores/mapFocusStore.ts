import { createStore } from 'zustand';

export interface MapFocusState {
  /** Restricts the heatmap and the pins to one species. */
  focusedSpeciesKey: string | null;
  setFocusedSpeciesKey(speciesKey: string | null): void;
}

export function createMapFocusStore() {
  return createStore<MapFocusState>()((set) => ({
    focusedSpeciesKey: null,
    setFocusedSpeciesKey: (focusedSpeciesKey) => set({ focusedSpeciesKey }),
  }));
}
