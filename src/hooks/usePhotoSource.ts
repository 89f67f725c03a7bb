import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';

import { useAppRuntime, useIsOnline, useSavedAreaStore } from './useAppRuntime';

import { buildImageUrl, type ImageSize } from '~/gbif/images';
import { getPhotoId, type Photo } from '~/lib/occurrence';
import { hasSavedImage } from '~/lib/savedArea';

export interface PhotoLayout {
  /** In points. */
  width: number;
  height: number;
  fit?: ImageSize['fit'];
}

/**
 * Returns the image source of a photo at its displayed size: GBIF's image service, else the copy in
 * a saved area. `source` is undefined once every candidate has failed.
 */
export function usePhotoSource(photo: Photo | null | undefined, layout: PhotoLayout) {
  const { services, savedAreaFiles, imageCacheStore } = useAppRuntime();
  const refreshCount = useStore(imageCacheStore, (state) => state.refreshCount);
  const isOnline = useIsOnline();
  const photoId = photo && getPhotoId(photo);
  const savedAreaId = useSavedAreaStore(
    ({ areas }) => photo && areas.find((area) => hasSavedImage(area, photo))?.id,
  );
  // A recycled cell, a reconnect and a refresh each start again with the first candidate.
  const attemptKey = `${photoId}-${isOnline}-${refreshCount}`;
  const [failures, setFailures] = useState({ attemptKey, count: 0 });
  const failureCount = failures.attemptKey === attemptKey ? failures.count : 0;

  const headers = services.requestHeaders.image;
  const remoteSource = photo && {
    uri: buildImageUrl(services.gbifBaseUrl, photo, {
      widthPixels: PixelRatio.getPixelSizeForLayoutSize(layout.width),
      heightPixels: PixelRatio.getPixelSizeForLayoutSize(layout.height),
      fit: layout.fit ?? 'crop',
    }),
    // In a browser, even empty headers make expo-image fetch the file again on every render.
    headers: Object.keys(headers).length > 0 ? headers : undefined,
  };
  const savedSource =
    photoId && savedAreaId ? { uri: savedAreaFiles.getImageUri(savedAreaId, photoId) } : undefined;
  const candidates = isOnline ? [remoteSource, savedSource] : [savedSource, remoteSource];

  return {
    source: candidates.flatMap((candidate) => candidate ?? [])[failureCount],
    savedSource,
    handleError: () => setFailures({ attemptKey, count: failureCount + 1 }),
  };
}
