import * as fc from 'fast-check';

import { createFakeKeyValueStorage } from '../../fakeServices';
import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

import { createBoundedStorage } from '~/cache/boundedStorage';

/** With a key such as "row-a", one row is 10 bytes. */
const VALUE = '12345';

function createStorage(maxByteCount: number, initialItems = {}) {
  const storage = createFakeKeyValueStorage(initialItems);
  const onEvict = jest.fn();
  const boundedStorage = createBoundedStorage({
    storage,
    keyPrefix: 'row-',
    maxByteCount,
    getWriteTime: Number,
    onEvict,
  });
  async function listStoredKeys() {
    await new Promise(setImmediate);
    return [...storage.items.keys()].sort();
  }
  return { storage, boundedStorage, onEvict, listStoredKeys };
}

test('a write above the limit evicts the oldest row and reports its key', async () => {
  const { boundedStorage, onEvict, listStoredKeys } = createStorage(20);

  ['row-a', 'row-b', 'row-c'].forEach((key) => boundedStorage.setItem(key, VALUE));

  expect(await listStoredKeys()).toEqual(['row-b', 'row-c']);
  expect(onEvict.mock.calls).toEqual([['row-a']]);
});

test('markUsed protects a row from the next eviction', async () => {
  const { boundedStorage, listStoredKeys } = createStorage(20);
  ['row-a', 'row-b'].forEach((key) => boundedStorage.setItem(key, VALUE));

  boundedStorage.markUsed('row-a');
  boundedStorage.setItem('row-c', VALUE);

  expect(await listStoredKeys()).toEqual(['row-a', 'row-c']);
});

test('rows found at start-up are evicted in the order of their write time', async () => {
  const { boundedStorage, listStoredKeys } = createStorage(20, {
    'row-a': '20000',
    'row-b': '10000',
  });
  await boundedStorage.entries();

  boundedStorage.setItem('row-c', VALUE);

  expect(await listStoredKeys()).toEqual(['row-a', 'row-c']);
});

test('a row that Android could not read back is not written', async () => {
  const { boundedStorage, listStoredKeys } = createStorage(4_000_000);

  boundedStorage.setItem('row-a', 'x'.repeat(2_000_000));

  expect(await listStoredKeys()).toEqual([]);
});

test('a failed write does not stop later writes', async () => {
  const { storage, boundedStorage, listStoredKeys } = createStorage(20);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

  ['row-a', 'row-b'].forEach((key) => boundedStorage.setItem(key, VALUE));

  expect(await listStoredKeys()).toEqual(['row-b']);
});

test('clear discards queued writes and keeps the keys without the prefix', async () => {
  const { boundedStorage, listStoredKeys } = createStorage(100, { settings: '{}' });
  ['row-a', 'row-b', 'row-c'].forEach((key) => boundedStorage.setItem(key, VALUE));

  await boundedStorage.clear();

  expect(await listStoredKeys()).toEqual(['settings']);
});

test('getByteCount equals the stored UTF-8 bytes and stays within the limit for any writes', () => {
  const row = fc.tuple(
    fc.constantFrom('row-a', 'row-b', 'row-c', 'row-d'),
    fc.string({ unit: 'grapheme' }),
  );
  const property = fc.asyncProperty(fc.array(row), async (rows) => {
    const { storage, boundedStorage, listStoredKeys } = createStorage(60);

    rows.forEach(([key, value]) => boundedStorage.setItem(key, value));
    await listStoredKeys();

    const storedByteCount = Buffer.byteLength([...storage.items].flat().join(''));
    expect(boundedStorage.getByteCount()).toBe(storedByteCount);
    expect(storedByteCount).toBeLessThanOrEqual(60);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});
