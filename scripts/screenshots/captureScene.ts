import { availableParallelism } from 'node:os';

import { Semaphore } from 'es-toolkit';
import type { Browser } from 'playwright-core';

import type { Device } from '../../dev/automation/appDriver';
import { openScene } from '../../dev/automation/scenes';
import type { Scene } from '../../dev/automation/scenes/scene';

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export interface Capture {
  sceneName: string;
  images: Record<ColorScheme, Buffer>;
}

const pageSemaphore = new Semaphore(Math.min(4, availableParallelism()));

/** Captures `scene` in both color schemes. Calls beyond the page limit wait for their turn. */
export async function captureScene(
  browser: Browser,
  origin: string,
  device: Device,
  scene: Scene,
): Promise<Capture> {
  await pageSemaphore.acquire();
  try {
    const app = await openScene(browser, origin, device, scene);
    const lightImage = await app.page.screenshot();
    await app.setColorScheme('dark');
    const darkImage = await app.page.screenshot();
    await app.page.close();
    return { sceneName: scene.name, images: { light: lightImage, dark: darkImage } };
  } finally {
    pageSemaphore.release();
  }
}
