import { clear, createStore, entries, get, promisifyRequest, set } from 'idb-keyval';
import type { FileStorage } from '~/services/types';

import { createFakeFileStorage, type FileContent } from '../../test/fakeServices/fileStorage';

const fileStore = createStore('nearwild-files', 'files');

/** Cached results and saved areas of one data source would be wrong in another. */
export async function clearStorageOfOtherData(dataId: string): Promise<void> {
  const storedDataId = await get<string>('dataId');
  if (storedDataId !== undefined && storedDataId !== dataId) {
    localStorage.clear();
    await clear(fileStore);
  }
  await set('dataId', dataId);
}

/** Keeps all files in memory, because getUri is synchronous, and mirrors them to IndexedDB. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const files = new Map(await entries<string, FileContent>(fileStore));
  const memoryStorage = createFakeFileStorage(files);
  const objectUrls = new WeakMap<Uint8Array, string>();

  /** Stores the differences in one transaction, so that a move is atomic. */
  async function applyChange(changeFiles: () => Promise<void>): Promise<void> {
    const previousFiles = new Map(files);
    await changeFiles();
    await fileStore('readwrite', (store) => {
      for (const path of previousFiles.keys()) {
        if (!files.has(path)) store.delete(path);
      }
      for (const [path, content] of files) {
        if (previousFiles.get(path) !== content) store.put(content, path);
      }
      return promisifyRequest(store.transaction);
    });
  }

  return {
    ...memoryStorage,
    writeFile: (path, content) => applyChange(() => memoryStorage.writeFile(path, content)),
    move: (sourcePath, destinationPath) =>
      applyChange(() => memoryStorage.move(sourcePath, destinationPath)),
    remove: (path) => applyChange(() => memoryStorage.remove(path)),
    getUri(path) {
      const content = files.get(path);
      if (!(content instanceof Uint8Array)) return 'data:,';
      const url = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content.slice()]));
      objectUrls.set(content, url);
      return url;
    },
  };
}
