import { createStore } from 'zustand';

import type { LoadState } from '~/lib/loadState';

export type DataTab = 'Map' | 'Species' | 'Gallery' | 'Datasets';

export function createLoadStateStore() {
  return createStore<Record<DataTab, LoadState>>()(() => ({
    Map: 'idle',
    Species: 'idle',
    Gallery: 'idle',
    Datasets: 'idle',
  }));
}
