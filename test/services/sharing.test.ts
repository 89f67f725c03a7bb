import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareFile, shareText } from '~/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'species.csv', mimeType: 'text/csv', content: '\uFEFFé' };

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await shareText('Parus major');

  expect(share).toHaveBeenCalledWith({ message: 'Parus major' });
});

test('shareFile shares a file of the given name and type from the cache directory', async () => {
  await shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}species.csv`, {
    mimeType: 'text/csv',
  });
});

test('shareFile writes UTF-8 and keeps the byte order mark', async () => {
  await shareFile(CSV_FILE);

  const bytes = await new File(Paths.cache, 'species.csv').bytes();
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});
