import type { FileStorage } from '~/services/types';

export type FileContent = string | Uint8Array;

interface FakeFileStorage extends FileStorage {
  /** Contents by path. A directory exists while it contains a file. */
  files: Map<string, FileContent>;
  /** While full, a write fails and leaves a partial file. Moves and removals still work. */
  setFull(isFull: boolean): void;
  /** Lets `writeCount` more writes succeed before the storage is full. */
  setFullAfter(writeCount: number): void;
}

function encodeBase64(content: FileContent): string {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Pass the same instance to a second App to simulate a restart. */
export function createFakeFileStorage(files = new Map<string, FileContent>()): FakeFileStorage {
  let remainingWriteCount = Infinity;

  function readFile(path: string): FileContent {
    const content = files.get(path);
    if (content === undefined) throw new Error(`File ${path} does not exist`);
    return content;
  }

  function listTree(rootPath: string): string[] {
    return [...files.keys()].filter((path) => path === rootPath || path.startsWith(`${rootPath}/`));
  }

  return {
    files,
    setFull(isFull) {
      remainingWriteCount = isFull ? 0 : Infinity;
    },
    setFullAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    async listDirectory(directoryPath) {
      const prefix = directoryPath === '' ? '' : `${directoryPath}/`;
      const childNames = [...files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length).replace(/\/.*/, ''));
      return [...new Set(childNames)];
    },
    async readText(path) {
      const content = readFile(path);
      return typeof content === 'string' ? content : new TextDecoder().decode(content);
    },
    readBase64: async (path) => encodeBase64(readFile(path)),
    async writeFile(path, content) {
      if (remainingWriteCount <= 0) {
        files.set(path, content.slice(0, content.length / 2));
        throw new Error(`Cannot write ${path}: no space left on device`);
      }
      remainingWriteCount -= 1;
      files.set(path, content);
    },
    async move(sourcePath, destinationPath) {
      const paths = listTree(sourcePath);
      if (paths.length === 0) throw new Error(`sourcePath ${sourcePath} does not exist`);
      if (listTree(destinationPath).length > 0) {
        throw new Error(`destinationPath ${destinationPath} already exists`);
      }
      for (const path of paths) {
        files.set(destinationPath + path.slice(sourcePath.length), readFile(path));
        files.delete(path);
      }
    },
    remove: async (rootPath) => listTree(rootPath).forEach((path) => files.delete(path)),
    getUri: (path) => `file:///data/${path}`,
  };
}
