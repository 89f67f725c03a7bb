import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { attempt } from 'es-toolkit';

import { exportWebApp } from '../../../dev/server/previewServer';

const POLL_INTERVAL_MS = 500;

/**
 * Returns WEB_EXPORT_DIRECTORY, or else this run's export. The first file to call it exports, and
 * the others wait, so that a run without a browser test starts no bundler.
 */
export async function getWebExportDirectory(): Promise<string> {
  if (process.env.WEB_EXPORT_DIRECTORY) return process.env.WEB_EXPORT_DIRECTORY;
  const runDirectory = process.env.BROWSER_TEST_DIRECTORY;
  const partialDirectory = path.join(runDirectory, 'partial');
  const exportDirectory = path.join(runDirectory, 'web');
  const errorPath = path.join(runDirectory, 'error.txt');

  const [lockError] = attempt(() => mkdirSync(path.join(runDirectory, 'lock')));
  if (!lockError) {
    await exportWebApp(partialDirectory).then(
      () => renameSync(partialDirectory, exportDirectory),
      (error) => writeFileSync(errorPath, error.message),
    );
  }
  while (!existsSync(exportDirectory)) {
    if (existsSync(errorPath)) throw new Error(readFileSync(errorPath, 'utf8'));
    await waitForDelay(POLL_INTERVAL_MS);
  }
  return exportDirectory;
}
