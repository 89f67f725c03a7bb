import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chunk, compact } from 'es-toolkit';
import type { Browser } from 'playwright-core';

import { PHONES, type Device } from '../../dev/automation/appDriver';
import { SCENES } from '../../dev/automation/scenes';

import { captureScene, COLOR_SCHEMES, type Capture } from './captureScene';
import { composeContactSheet, SCREENS_PER_SHEET } from './composeImages';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');

const DEVICES: Record<string, Device> = {
  '390-en': { phone: 'regular', locale: 'en-IE' },
  '390-de': { phone: 'regular', locale: 'de-DE' },
  '320-en': { phone: 'small', locale: 'en-IE' },
  '320-de': { phone: 'small', locale: 'de-DE' },
  '390-de-large-text': { phone: 'regular', locale: 'de-DE', hasLargeText: true },
};

async function writeDeviceImages(deviceName: string, device: Device, captures: Capture[]) {
  for (const colorScheme of COLOR_SCHEMES) {
    const variantName = `${deviceName}-${colorScheme}`;
    const screenshots = captures.map(({ sceneName, images }) => ({
      sceneName,
      image: images[colorScheme],
    }));
    await mkdir(path.join(OUTPUT_DIRECTORY, variantName));
    for (const { sceneName, image } of screenshots) {
      await writeFile(path.join(OUTPUT_DIRECTORY, variantName, `${sceneName}.png`), image);
    }
    for (const [index, group] of chunk(screenshots, SCREENS_PER_SHEET).entries()) {
      const sheet = await composeContactSheet(group, PHONES[device.phone].viewport);
      await writeFile(path.join(SHEET_DIRECTORY, `${variantName}-${index + 1}.png`), sheet);
    }
  }
}

/** Replaces screenshots/ with the scenes whose "<device>/<scene>" name matches `filter`. */
export async function writeScreenshots(browser: Browser, origin: string, filter: RegExp) {
  const jobs = Object.entries(DEVICES)
    .map(([deviceName, device]) => ({
      deviceName,
      device,
      scenes: SCENES.filter(({ name }) => filter.test(`${deviceName}/${name}`)),
    }))
    .filter(({ scenes }) => scenes.length > 0);
  if (jobs.length === 0) {
    throw new Error(`filter must match a name such as 390-en/gallery, received ${filter.source}`);
  }
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(SHEET_DIRECTORY, { recursive: true });

  const failures: string[] = [];
  for (const { deviceName, device, scenes } of jobs) {
    const results = await Promise.all(
      scenes.map((scene) =>
        captureScene(browser, origin, device, scene).catch((error: Error) => {
          failures.push(`${deviceName}/${scene.name}: ${error.message}`);
          return null;
        }),
      ),
    );
    await writeDeviceImages(deviceName, device, compact(results));
    console.log(`${deviceName}: ${compact(results).length} of ${scenes.length} scenes`);
  }
  console.log(`Contact sheets: ${path.relative('', SHEET_DIRECTORY)}`);
  if (failures.length > 0) throw new Error(`Some scenes failed:\n${failures.join('\n')}`);
}
