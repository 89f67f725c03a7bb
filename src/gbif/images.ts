import { clamp } from 'es-toolkit';

import type { GbifClient, RequestOptions } from './client';
import { GbifError } from './errors';

import type { Photo } from '~/lib/occurrence';

/** The largest width and height that GBIF's image service accepts. */
const MAX_IMAGE_SIDE_PIXELS = 1_200;

export interface ImageSize {
  widthPixels: number;
  heightPixels: number;
  fit: 'crop' | 'contain';
}

function buildImagePath(photo: Photo, { widthPixels, heightPixels, fit }: ImageSize): string {
  // A crop must keep its aspect ratio. A bounding box only needs each side limited.
  const cropScale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(widthPixels, heightPixels));
  const scale = fit === 'crop' ? cropScale : 1;
  // A side of 0 would request the original size.
  const dimensions = [widthPixels, heightPixels]
    .map((sidePixels) => clamp(Math.round(sidePixels * scale), 1, MAX_IMAGE_SIDE_PIXELS))
    .join('x');
  const sizeSegment = fit === 'contain' ? `fit-in/${dimensions}` : dimensions;
  return `/v1/image/cache/${sizeSegment}/occurrence/${photo.occurrenceKey}/media/${photo.mediaHash}`;
}

export function buildImageUrl(baseUrl: string, photo: Photo, size: ImageSize): string {
  return baseUrl + buildImagePath(photo, size);
}

async function readImageBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentType = response.headers.get('Content-Type');
  // A captive portal answers every URL with status 200 and a web page.
  if (bytes.length === 0 || contentType?.startsWith('text/')) {
    const message = `Expected an image, received ${bytes.length} bytes of ${contentType}`;
    throw new GbifError('invalidResponse', message);
  }
  return bytes;
}

export function fetchImageBytes(
  client: GbifClient,
  photo: Photo,
  size: ImageSize,
  options: RequestOptions,
): Promise<Uint8Array> {
  const path = buildImagePath(photo, size);
  return client.request({ queueName: 'image', path }, readImageBytes, options);
}
