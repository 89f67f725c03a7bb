import type { QueryClient } from '@tanstack/react-query';

import { observeQuery } from './observeQuery';

import type { GbifClient } from '~/gbif/client';
import { getErrorKind } from '~/gbif/errors';
import { fetchImageBytes } from '~/gbif/images';
import type { Photo } from '~/lib/occurrence';

/**
 * Downloads a square crop. Resolves to null when the image service cannot deliver this one image,
 * and rejects when the network is down or `signal` is aborted.
 */
export async function downloadImage(
  { gbifClient, queryClient }: { gbifClient: GbifClient; queryClient: QueryClient },
  { photo, sizePixels }: { photo: Photo; sizePixels: number },
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  const size = { widthPixels: sizePixels, heightPixels: sizePixels, fit: 'crop' } as const;
  try {
    return await observeQuery(
      queryClient,
      {
        // The query only supplies the retry policy; gcTime 0 keeps the bytes out of the cache.
        queryKey: ['imageBytes', photo, sizePixels],
        gcTime: 0,
        queryFn: (context) =>
          fetchImageBytes(gbifClient, photo, size, { signal: context.signal, isBackground: true }),
      },
      signal,
    );
  } catch (error) {
    if (signal.aborted || getErrorKind(error) === 'network') throw error;
    return null;
  }
}
