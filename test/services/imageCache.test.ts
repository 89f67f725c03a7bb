import { Image } from 'expo-image';

import { clearImageCache } from '~/services/imageCache';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

test('clearImageCache clears the memory cache and the disk cache', async () => {
  await clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
