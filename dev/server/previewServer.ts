import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeSampleData } from '../sampleData/writeSampleData';

import { spawnExpo } from './expoCli';
import { type FakeGbifServer, startFakeGbifServer } from './fakeGbifServer';

interface PreviewServerOptions {
  /** Defaults to the project's generated sample data. */
  sampleDataDirectory?: string;
  /** The output of an earlier exportWebApp call. Defaults to a new export. */
  webExportDirectory?: string;
}

/** The exported dev entry requests GBIF data from the origin that serves it. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', path.resolve(outputDirectory)],
    // Jest sets NODE_ENV to 'test', which would change Babel's output.
    { NODE_ENV: 'production', EXPO_PUBLIC_GBIF_BASE_URL: undefined },
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`);
}

/** Serves the web export and the fake GBIF on one free loopback port. */
export async function startPreviewServer(
  options: PreviewServerOptions = {},
): Promise<FakeGbifServer> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'nearwild-preview-'));
  const removeTemporaryDirectory = () => rm(temporaryDirectory, { recursive: true, force: true });
  const {
    sampleDataDirectory = path.join(temporaryDirectory, 'sample-data'),
    webExportDirectory = path.join(temporaryDirectory, 'web'),
  } = options;

  try {
    if (!options.sampleDataDirectory) writeSampleData(sampleDataDirectory);
    if (!options.webExportDirectory) await exportWebApp(webExportDirectory);
    const server = await startFakeGbifServer({
      sampleDataDirectory,
      staticDirectory: webExportDirectory,
    });
    return { ...server, close: () => server.close().finally(removeTemporaryDirectory) };
  } catch (error) {
    await removeTemporaryDirectory();
    throw error;
  }
}
