import { createStubClient, OPTIONS } from './support';

import { buildImageUrl, fetchImageBytes, type ImageSize } from '~/gbif/images';

const MEDIA_HASH = '568639b65b65ddb9090d3d6ef1abce14';
const PHOTO = { occurrenceKey: 2005380410, mediaHash: MEDIA_HASH, creator: null, license: null };
const SIZE: ImageSize = { widthPixels: 300, heightPixels: 300, fit: 'crop' };

test.each([
  [300, 300, 'crop', '300x300'],
  [167.6, 167.6, 'crop', '168x168'],
  [800, 600, 'contain', 'fit-in/800x600'],
  [1_170, 2_400, 'contain', 'fit-in/1170x1200'],
  [1_170, 2_400, 'crop', '585x1200'],
] as const)('buildImageUrl sizes %d x %d %s as %s', (widthPixels, heightPixels, fit, segment) => {
  expect(buildImageUrl('https://gbif.test', PHOTO, { widthPixels, heightPixels, fit })).toBe(
    `https://gbif.test/v1/image/cache/${segment}/occurrence/2005380410/media/${MEDIA_HASH}`,
  );
});

test('fetchImageBytes returns the bytes of the response', async () => {
  const headers = { 'Content-Type': 'image/jpeg' };
  const client = createStubClient(() => new Response(Uint8Array.of(0xff, 0xd8), { headers }));
  expect([...(await fetchImageBytes(client, PHOTO, SIZE, OPTIONS))]).toEqual([0xff, 0xd8]);
});

test('fetchImageBytes rejects a web page as invalidResponse', async () => {
  const headers = { 'Content-Type': 'text/html' };
  const client = createStubClient(() => new Response('<title>Sign in</title>', { headers }));
  await expect(fetchImageBytes(client, PHOTO, SIZE, OPTIONS)).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});
