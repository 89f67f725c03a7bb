import type { QueryClient } from '@tanstack/react-query';

import { observeQuery } from './observeQuery';

import type { GbifClient } from '~/gbif/client';
import { getErrorKind } from '~/gbif/errors';
import { fetchImageBytes } from '~/gbif/images';
import type { Photo } from '~/lib/occurrence';

/** One image can fail at its publisher's host. This many without a success mean an outage. */
const MAX_INITIAL_FAILURE_COUNT = 10;

/**
 * Returns a function that downloads one square crop of a batch. It resolves to null when the image
 * service cannot deliver that one image, and rejects when the network or the service is down or
 * `signal` is aborted.
 */
export function createImageDownloader(
  { gbifClient, queryClient }: { gbifClient: GbifClient; queryClient: QueryClient },
  { sizePixels, signal }: { sizePixels: number; signal: AbortSignal },
) {
  const size = { widthPixels: sizePixels, heightPixels: sizePixels, fit: 'crop' } as const;
  let hasSucceeded = false;
  let failureCount = 0;

  return async function downloadImage(photo: Photo): Promise<Uint8Array | null> {
    try {
      const bytes = await observeQuery(
        queryClient,
        {
          // The query only supplies the retry policy; gcTime 0 keeps the bytes out of the cache.
          queryKey: ['imageBytes', photo, sizePixels],
          gcTime: 0,
          queryFn: (context) =>
            fetchImageBytes(gbifClient, photo, size, {
              signal: context.signal,
              isBackground: true,
            }),
        },
        signal,
      );
      hasSucceeded = true;
      return bytes;
    } catch (error) {
      const kind = getErrorKind(error);
      if (kind !== 'notFound') failureCount += 1;
      const isOutage = !hasSucceeded && failureCount >= MAX_INITIAL_FAILURE_COUNT;
      if (signal.aborted || kind === 'network' || isOutage) throw error;
      return null;
    }
  };
}
