import { memoize } from 'es-toolkit';
import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { getRequestFailure } from '~/cache/retryPolicy';
import { GbifError } from '~/gbif/errors';
import type { RequestFailure } from '~/lib/loadState';
import type { SavedArea } from '~/lib/savedArea';
import {
  downloadSavedArea,
  type DownloadDependencies,
  type DownloadProgress,
  type DownloadRequest,
} from '~/savedAreas/downloadSavedArea';

export interface AreaDownload extends DownloadProgress {
  request: DownloadRequest;
  /** Null while the download runs. */
  failure: RequestFailure | 'storage' | null;
}

export interface SavedAreaState {
  /** Newest first. */
  areas: SavedArea[];
  /** The running or failed download. There is one at a time. */
  download: AreaDownload | null;
  /** Saves a new area or updates the one with the same ID. */
  startDownload(request: DownloadRequest): void;
  cancelDownload(): void;
  renameArea(id: string, name: string): Promise<void>;
  deleteArea(id: string): Promise<void>;
}

interface SavedAreaStoreOptions extends DownloadDependencies {
  onSaved: (area: SavedArea) => void;
  onFailed: (name: string) => void;
}

function sortNewestFirst(areas: SavedArea[]): SavedArea[] {
  return [...areas].sort((first, second) => second.savedAt - first.savedAt);
}

export async function loadSavedAreaStore(options: SavedAreaStoreOptions) {
  const { savedAreaFiles, onSaved, onFailed } = options;
  const initialAreas = sortNewestFirst(await savedAreaFiles.loadAreas());
  let abortController = new AbortController();
  /** Runs the changes of one area in sequence, because each removes the files it does not use. */
  const getChangeQueue = memoize((_id: string) => new PQueue({ concurrency: 1 }));

  return createStore<SavedAreaState>()((set, get) => {
    const findArea = (id: string) => get().areas.find((area) => area.id === id);
    const getOtherAreas = (id: string) => get().areas.filter((area) => area.id !== id);

    function putArea(area: SavedArea) {
      set({ areas: sortNewestFirst([area, ...getOtherAreas(area.id)]) });
    }

    async function runDownload(request: DownloadRequest, controller: AbortController) {
      const { signal } = controller;
      const previousArea = findArea(request.id);

      function updateDownload(changes: Partial<AreaDownload>) {
        const { download } = get();
        if (download && !signal.aborted) set({ download: { ...download, ...changes } });
      }

      try {
        const area = await downloadSavedArea(options, request, {
          previousArea,
          signal,
          onProgress: updateDownload,
        });
        putArea(area);
        if (!signal.aborted) set({ download: null });
        onSaved(area);
      } catch (error) {
        if (!signal.aborted) onFailed(request.name);
        updateDownload({
          failure: error instanceof GbifError ? getRequestFailure(error) : 'storage',
        });
        controller.abort();
        await savedAreaFiles.removeUnusedFiles(request.id, previousArea);
      }
    }

    async function runRename(id: string, name: string) {
      const area = findArea(id);
      if (!area) throw new Error(`id must belong to a saved area, received ${id}`);
      await savedAreaFiles.writeManifest({ ...area, name });
      putArea({ ...area, name });
      // Retrying a failed update would otherwise restore the old name.
      const { download } = get();
      if (download?.request.id !== id) return;
      set({ download: { ...download, request: { ...download.request, name } } });
    }

    return {
      areas: initialAreas,
      download: null,

      startDownload(request) {
        abortController.abort();
        const controller = new AbortController();
        abortController = controller;
        set({ download: { request, fraction: 0, byteCount: 0, failure: null } });
        void getChangeQueue(request.id).add(() => runDownload(request, controller));
      },

      cancelDownload() {
        abortController.abort();
        set({ download: null });
      },

      renameArea: (id, name) => getChangeQueue(id).add(() => runRename(id, name)),

      async deleteArea(id) {
        if (get().download?.request.id === id) get().cancelDownload();
        await getChangeQueue(id).add(() => savedAreaFiles.removeArea(id));
        set({ areas: getOtherAreas(id) });
      },
    };
  });
}
