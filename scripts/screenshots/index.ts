// npm run screenshots [-- <filter>]   Captures the scenes whose "<device>/<scene>" matches.
// npm run screenshots -- --readme     Writes the README's strip.
import { parseArgs } from 'node:util';

import { launchChromium } from '../../dev/automation/launchChromium';
import { startPreviewServer } from '../../dev/server/previewServer';

import { writeReadmeStrip } from './writeReadmeStrip';
import { writeScreenshots } from './writeScreenshots';

async function runCommand() {
  const { values: flags, positionals } = parseArgs({
    options: { readme: { type: 'boolean' } },
    allowPositionals: true,
  });
  const filter = new RegExp(positionals[0] ?? '');
  const browser = await launchChromium();
  try {
    const server = await startPreviewServer({
      // The strip is published, so it shows only the project's own illustrations.
      sampleDataDirectory: (!flags.readme && process.env.SAMPLE_DATA_DIRECTORY) || undefined,
      webExportDirectory: process.env.WEB_EXPORT_DIRECTORY || undefined,
    });
    try {
      if (flags.readme) await writeReadmeStrip(browser, server.url);
      else await writeScreenshots(browser, server.url, filter);
    } finally {
      await server.close();
    }
  } finally {
    await browser.close();
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
