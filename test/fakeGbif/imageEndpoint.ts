import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { HttpError, rejectUnknownParameters, requireEntity } from './http';
import type { Endpoint } from './router';

const MAX_IMAGE_SIZE_PIXELS = 1200;

function parseDimension(text: string | undefined): number | undefined {
  const pixels = Number(text);
  if (pixels > MAX_IMAGE_SIZE_PIXELS) {
    throw new HttpError(
      400,
      `Image size must be at most ${MAX_IMAGE_SIZE_PIXELS}, received ${text}`,
    );
  }
  return pixels || undefined;
}

export const getImage: Endpoint = async ({ url, pathParameters, index, renderers }) => {
  rejectUnknownParameters(url, []);
  const { key, hash, fitIn, width, height } = pathParameters;
  const record = index.find(({ occurrence }) => occurrence.key === Number(key));
  const media = record?.occurrence.media.find(
    ({ identifier }) => identifier && bytesToHex(md5(utf8ToBytes(identifier))) === hash,
  );
  const bytes = await renderers.renderImage({
    media: requireEntity(media, url),
    width: parseDimension(width),
    height: parseDimension(height),
    isFitIn: fitIn !== undefined,
  });
  return new Response(bytes, { headers: { 'Content-Type': 'image/jpeg' } });
};
