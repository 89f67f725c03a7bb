import { attempt } from 'es-toolkit';
import PQueue from 'p-queue';
import { z } from 'zod';

import type { KeyValueStorage } from '~/services/types';

type Fields = Record<string, unknown>;

const rowSchema = z.object({ version: z.literal(1), fields: z.record(z.string(), z.unknown()) });

/** One versioned storage row of named fields. The caller validates the fields. */
export function createStoredFields(storage: KeyValueStorage, key: string) {
  const writeQueue = new PQueue({ concurrency: 1 });

  /** Resolves to {} for a missing or corrupt row, and rejects when the storage cannot be read. */
  async function readFields(): Promise<Fields> {
    const value = await storage.getItem(key);
    const [, row] = attempt<unknown, Error>(() => JSON.parse(value ?? 'null'));
    return rowSchema.safeParse(row).data?.fields ?? {};
  }

  return {
    readFields,
    /** Merges into the stored row, so that fields which failed to load at start-up survive. */
    mergeFields: (fields: Fields) =>
      writeQueue.add(async () => {
        const row = { version: 1, fields: { ...(await readFields()), ...fields } };
        await storage.setItem(key, JSON.stringify(row));
      }),
    removeRow: () => writeQueue.add(() => storage.multiRemove([key])),
  };
}
