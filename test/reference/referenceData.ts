import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Recorded responses and real records. They are optional and not part of the repository. */
export const REFERENCE_DIRECTORY = path.resolve(
  __dirname,
  '../..',
  process.env.REFERENCE_DATA_DIRECTORY ?? '../shared',
);

/** Jest still runs the body of a skipped block, so that body must not read a file. */
export const describeWithReferenceData = existsSync(REFERENCE_DIRECTORY) ? describe : describe.skip;

export function readReferenceFile(relativePath: string): string {
  return readFileSync(path.join(REFERENCE_DIRECTORY, relativePath), 'utf8');
}
