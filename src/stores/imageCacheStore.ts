import { createStore } from 'zustand';

/** Images and map tiles load outside the query client, so these counters tell them to reload. */
export function createImageCacheStore() {
  return createStore(() => ({ refreshCount: 0, clearCount: 0 }));
}
