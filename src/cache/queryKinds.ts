import type { PERSISTED_SCHEMAS } from './persistedSchemas';

/** The first element of every query key. The last two stay in memory. */
export type QueryKind = keyof typeof PERSISTED_SCHEMAS | 'tieOrder' | 'imageBytes';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryKind, ...unknown[]];
  }
}
