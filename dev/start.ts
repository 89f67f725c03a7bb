import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LIVE_GBIF_BASE_URL } from './previewConfig';
import { writeSampleData } from './sampleData/writeSampleData';
import { DEV_DIRECTORY, spawnExpo } from './server/expoCli';
import { startFakeGbifServer } from './server/fakeGbifServer';

const DEFAULT_PORT = '8081';
const REPOSITORY_ROOT = path.dirname(DEV_DIRECTORY);
const GENERATED_DATA_DIRECTORY = path.join(DEV_DIRECTORY, 'generated');

function getPort(): string {
  const port = process.env.PORT || DEFAULT_PORT;
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65_535) {
    throw new Error(`PORT must be an integer from 1 to 65535, received ${port}`);
  }
  return port;
}

function prepareSampleDataDirectory(): string {
  if (!process.env.SAMPLE_DATA_DIRECTORY) {
    writeSampleData(GENERATED_DATA_DIRECTORY);
    return GENERATED_DATA_DIRECTORY;
  }
  const directory = path.resolve(REPOSITORY_ROOT, process.env.SAMPLE_DATA_DIRECTORY);
  if (!existsSync(directory)) {
    throw new Error(`SAMPLE_DATA_DIRECTORY must be an existing directory, received ${directory}`);
  }
  return directory;
}

async function startSampleDataServer(): Promise<string> {
  const sampleDataDirectory = prepareSampleDataDirectory();
  const { url } = await startFakeGbifServer({ sampleDataDirectory });
  console.log(`Sample data: ${path.relative(REPOSITORY_ROOT, sampleDataDirectory)}`);
  return url;
}

async function startPreview(): Promise<void> {
  const { values: flags } = parseArgs({ options: { live: { type: 'boolean' } } });
  const port = getPort();
  const gbifBaseUrl = flags.live ? LIVE_GBIF_BASE_URL : await startSampleDataServer();
  console.log(`GBIF API:    ${gbifBaseUrl}`);
  console.log(`Preview:     http://localhost:${port}\n`);

  const expo = spawnExpo(
    ['start', '--localhost', '--port', port],
    { EXPO_PUBLIC_GBIF_BASE_URL: gbifBaseUrl },
    ['ignore', 'inherit', 'inherit'],
  );
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
