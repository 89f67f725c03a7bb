import type { QueryClient } from '@tanstack/react-query';

import { observeQuery } from './observeQuery';

import type { GbifClient } from '~/gbif/client';
import { getErrorKind } from '~/gbif/errors';
import { fetchImageBytes } from '~/gbif/images';
import type { Photo } from '~/lib/occurrence';

/**
 * One image can fail at its publisher's host. This many failures before the first success mean an
 * outage, and this many timeouts in a row a stalled link.
 */
const MAX_FAILURE_COUNT = 10;
/** A retry within this time continues with the images that are still missing. */
const IMAGE_RETENTION_MS = 15 * 60_000;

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
  let consecutiveTimeoutCount = 0;

  return async function downloadImage(photo: Photo): Promise<Uint8Array | null> {
    try {
      const bytes = await observeQuery(
        queryClient,
        {
          queryKey: ['imageBytes', photo, sizePixels],
          gcTime: IMAGE_RETENTION_MS,
          queryFn: (context) =>
            fetchImageBytes(gbifClient, photo, size, {
              signal: context.signal,
              isBackground: true,
            }),
        },
        signal,
      );
      hasSucceeded = true;
      consecutiveTimeoutCount = 0;
      return bytes;
    } catch (error) {
      const kind = getErrorKind(error);
      if (kind !== 'notFound') failureCount += 1;
      if (kind === 'timeout') consecutiveTimeoutCount += 1;
      const isOutage = !hasSucceeded && failureCount >= MAX_FAILURE_COUNT;
      const isStalled = consecutiveTimeoutCount >= MAX_FAILURE_COUNT;
      if (signal.aborted || kind === 'network' || isOutage || isStalled) throw error;
      return null;
    }
  };
}
