import type { Browser } from 'playwright-core';

import { launchChromium } from '../../../dev/automation/launchChromium';
import type { FakeGbifServer } from '../../../dev/server/fakeGbifServer';
import { startPreviewServer } from '../../../dev/server/previewServer';

import { getWebExportDirectory } from './webExport';

const EXPORT_TIMEOUT_MS = 900_000;
const TEST_TIMEOUT_MS = 300_000;

/** Serves the project's sample data and starts Chromium, for the tests of the calling file. */
export function setUpPreview() {
  const preview = {} as { browser: Browser; server: FakeGbifServer };
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeAll(async () => {
    preview.browser = await launchChromium();
    preview.server = await startPreviewServer({
      webExportDirectory: await getWebExportDirectory(),
    });
  }, EXPORT_TIMEOUT_MS);

  afterAll(async () => {
    await preview.browser?.close();
    await preview.server?.close();
  });

  return preview;
}
