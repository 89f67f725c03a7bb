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
  renameArea(area: SavedArea, name: string): Promise<void>;
  deleteArea(area: SavedArea): Promise<void>;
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
  let downloadPromise = Promise.resolve();

  return createStore<SavedAreaState>()((set, get) => {
    const getOtherAreas = (id: string) => get().areas.filter((area) => area.id !== id);

    function putArea(area: SavedArea) {
      set({ areas: sortNewestFirst([area, ...getOtherAreas(area.id)]) });
    }

    async function runDownload(request: DownloadRequest, controller: AbortController) {
      const { signal } = controller;
      const previousArea = get().areas.find(({ id }) => id === request.id);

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

    return {
      areas: initialAreas,
      download: null,

      startDownload(request) {
        abortController.abort();
        const controller = (abortController = new AbortController());
        set({ download: { request, fraction: 0, byteCount: 0, failure: null } });
        // The previous download removes its files first, which can include this request's.
        downloadPromise = downloadPromise.then(() => runDownload(request, controller));
      },

      cancelDownload() {
        abortController.abort();
        set({ download: null });
      },

      async renameArea(area, name) {
        const renamedArea = { ...area, name };
        await savedAreaFiles.writeManifest(renamedArea);
        putArea(renamedArea);
      },

      async deleteArea({ id }) {
        await savedAreaFiles.removeArea(id);
        set({ areas: getOtherAreas(id) });
      },
    };
  });
}
