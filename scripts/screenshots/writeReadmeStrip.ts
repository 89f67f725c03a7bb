import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { PHONES } from '../../dev/automation/appDriver';
import { SCENES } from '../../dev/automation/scenes';

import { captureScene, type ColorScheme } from './captureScene';
import { composeStrip } from './composeImages';

const STRIP_PATH = path.join(__dirname, '../../docs/images/screens.webp');
const DEVICE = { phone: 'regular', locale: 'en-IE' } as const;

const STRIP_SCREENS: [sceneName: string, colorScheme: ColorScheme][] = [
  ['map-heatmap', 'light'],
  ['species', 'light'],
  ['species-detail', 'light'],
  ['gallery', 'light'],
  ['species-cards', 'dark'],
];

export async function writeReadmeStrip(browser: Browser, origin: string) {
  const images = STRIP_SCREENS.map(async ([sceneName, colorScheme]) => {
    const scene = SCENES.find(({ name }) => name === sceneName);
    if (!scene) throw new Error(`sceneName must be the name of a scene, received ${sceneName}`);
    return (await captureScene(browser, origin, DEVICE, scene)).images[colorScheme];
  });
  const strip = await composeStrip(await Promise.all(images), PHONES[DEVICE.phone].viewport);
  await mkdir(path.dirname(STRIP_PATH), { recursive: true });
  await writeFile(STRIP_PATH, strip);
  console.log(`${path.relative('', STRIP_PATH)}: ${Math.round(strip.length / 1_000)} KB`);
}
