import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function findEntry(path: string): File | Directory | undefined {
  return [getDirectory(path), getFile(path)].find((entry) => entry.exists);
}

function createParentDirectory(entry: File | Directory): void {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
}

/**
 * Stores files in the document directory, which the system never purges. On iOS,
 * plugins/withBackupExclusion.js excludes that directory from backups.
 */
export const fileStorage: FileStorage = {
  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readText: async (path) => getFile(path).text(),

  readBase64: async (path) => getFile(path).base64(),

  async writeFile(path, content) {
    const file = getFile(path);
    createParentDirectory(file);
    file.write(content);
  },

  async move(sourcePath, destinationPath) {
    const source = findEntry(sourcePath);
    if (!source) {
      throw new Error(`sourcePath must exist, received "${sourcePath}"`);
    }
    // expo-file-system would move the source into an existing directory instead of failing.
    if (findEntry(destinationPath)) {
      throw new Error(`destinationPath must not exist, received "${destinationPath}"`);
    }
    const destination =
      source instanceof Directory ? getDirectory(destinationPath) : getFile(destinationPath);
    createParentDirectory(destination);
    await source.move(destination);
  },

  async remove(path) {
    findEntry(path)?.delete();
  },

  getUri: (path) => getFile(path).uri,
};
