import type { Browser } from 'playwright-core';

import { openApp, type Device } from '../appDriver';

import { ABOUT_SCENES } from './aboutScenes';
import { DETAIL_SCENES } from './detailScenes';
import { LIST_SCENES } from './listScenes';
import { LOCATION_SCENES } from './locationScenes';
import { MAP_SCENES } from './mapScenes';
import { SAVED_AREA_SCENES } from './savedAreaScenes';
import type { Scene } from './scene';
import { SEARCH_SCENES } from './searchScenes';

export const SCENES = [
  ...LOCATION_SCENES,
  ...MAP_SCENES,
  ...LIST_SCENES,
  ...DETAIL_SCENES,
  ...SEARCH_SCENES,
  ...SAVED_AREA_SCENES,
  ...ABOUT_SCENES,
];

/** Opens `scene` on a new page, and waits until it has loaded. The caller closes the page. */
export async function openScene(browser: Browser, origin: string, device: Device, scene: Scene) {
  const app = await openApp(browser, origin, device, scene);
  try {
    await scene.show(app);
    await app.waitUntilIdle();
    return app;
  } catch (error) {
    await app.page.close();
    throw error;
  }
}
