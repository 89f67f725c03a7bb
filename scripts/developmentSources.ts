const DEVELOPMENT_DIRECTORIES = ['/dev/', '/test/', '/benchmark/'];

/** Expo's source maps list each file by its path from the project root, such as /src/App.tsx. */
const ENTRY_SOURCE = '/index.ts';

/** Returns the entries of a source map's `sources` that must not be in a production bundle. */
export function findDevelopmentSources(sources: string[]): string[] {
  // With any other path format, no directory would match and every bundle would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`sources must include "${ENTRY_SOURCE}"; the path format is not recognized`);
  }
  return sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
}
