import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile } from './types';

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** Leaves the file in the cache directory: on Android, the receiving app reads it later. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  // Bytes bypass the native string conversion, which can drop the byte order mark that Excel needs.
  file.write(new TextEncoder().encode(content));
  await shareAsync(file.uri, { mimeType });
}
