import type { KeyValueStorage } from '~/services/types';

interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored values, for inspection and for planting corrupt data. */
  items: Map<string, string>;
  /** While full, every write fails. Reads and removals still work. */
  setFull(isFull: boolean): void;
  /** Fails each write that would take the total length of the values above `capacity`. */
  setCapacity(capacity: number): void;
}

/** Pass the same instance to a second App to simulate a restart. */
export function createFakeKeyValueStorage(
  initialItems: Record<string, string> = {},
): FakeKeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  let maxTotalLength = Infinity;

  function getTotalLengthWithout(excludedKey: string): number {
    return [...items]
      .filter(([key]) => key !== excludedKey)
      .reduce((totalLength, [, value]) => totalLength + value.length, 0);
  }

  return {
    items,
    setFull(isFull) {
      maxTotalLength = isFull ? 0 : Infinity;
    },
    setCapacity(capacity) {
      maxTotalLength = capacity;
    },
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (getTotalLengthWithout(key) + value.length > maxTotalLength) {
        throw new Error(`Cannot store key ${key}: database or disk is full`);
      }
      items.set(key, value);
    },
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
