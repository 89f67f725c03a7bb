import { sum } from 'es-toolkit';
import PQueue from 'p-queue';

import { countUtf8Bytes } from '~/lib/byteCount';
import type { KeyValueStorage } from '~/services/types';

/** Android limits a row to about 2 MB; reading a larger one fails the whole batch. */
const MAX_ROW_BYTE_COUNT = 1_500_000;

interface BoundedStorageOptions {
  storage: KeyValueStorage;
  keyPrefix: string;
  maxByteCount: number;
  /** Orders the rows found at start-up, before any of them has been used. */
  getWriteTime: (value: string) => number;
  onEvict: (key: string) => void;
}

/**
 * Limits the rows under `keyPrefix` to `maxByteCount`, evicting the least recently used first.
 * A failed write is dropped, because every row can be fetched again.
 */
export function createBoundedStorage(options: BoundedStorageOptions) {
  const { storage, keyPrefix, maxByteCount, getWriteTime, onEvict } = options;
  /** In order of use, least recent first. */
  const byteCountByKey = new Map<string, number>();
  const writeQueue = new PQueue({ concurrency: 1 });

  const getByteCount = () => sum([...byteCountByKey.values()]);
  const countRowBytes = (key: string, value: string) => key.length + countUtf8Bytes(value);

  async function listKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  function enqueueWrite(write: () => Promise<void>) {
    void writeQueue.add(() => write().catch(() => undefined));
  }

  function removeItem(key: string) {
    byteCountByKey.delete(key);
    enqueueWrite(() => storage.multiRemove([key]));
  }

  function evictExcessRows() {
    for (const key of byteCountByKey.keys()) {
      if (getByteCount() <= maxByteCount) return;
      removeItem(key);
      onEvict(key);
    }
  }

  return {
    getByteCount,
    removeItem,
    getItem: (key: string) => storage.getItem(key),

    async entries(): Promise<[string, string][]> {
      const rows = (await storage.multiGet(await listKeys()))
        .map(([key, value]) => ({ key, value: value ?? '', time: getWriteTime(value ?? '') }))
        .sort((first, second) => first.time - second.time);
      for (const { key, value } of rows) byteCountByKey.set(key, countRowBytes(key, value));
      return rows.map(({ key, value }) => [key, value]);
    },

    setItem(key: string, value: string) {
      const byteCount = countRowBytes(key, value);
      if (byteCount > MAX_ROW_BYTE_COUNT) return;
      byteCountByKey.delete(key);
      byteCountByKey.set(key, byteCount);
      evictExcessRows();
      enqueueWrite(() => storage.setItem(key, value));
    },

    markUsed(key: string) {
      const byteCount = byteCountByKey.get(key);
      if (byteCount === undefined) return;
      byteCountByKey.delete(key);
      byteCountByKey.set(key, byteCount);
    },

    /** Discards the queued writes, waits for the running one, then removes every row. */
    async clear() {
      byteCountByKey.clear();
      writeQueue.clear();
      await writeQueue.onIdle();
      await storage.multiRemove(await listKeys());
    },
  };
}
