import type { AppDriver } from '../../dev/automation/appDriver';
import { openScene, SCENES } from '../../dev/automation/scenes';

import {
  findAxeViolations,
  findOverflowingTexts,
  findSmallTargets,
  findUnlabelledItemTexts,
} from './support/inspectPage';
import { setUpPreview } from './support/preview';

/** The narrowest phone with the longest words. */
const DEVICE = { phone: 'small', locale: 'de-DE' } as const;

const preview = setUpPreview();

describe.each(SCENES)('$name', (scene) => {
  let app: AppDriver;

  beforeAll(async () => {
    app = await openScene(preview.browser, preview.server.url, DEVICE, scene);
  });

  afterAll(() => app?.page.close());

  test('has no touch target smaller than 44 pt', async () => {
    expect(await findSmallTargets(app.page)).toEqual([]);
  });

  test('has no horizontal overflow at 320 px', async () => {
    expect(await app.page.evaluate('document.documentElement.scrollWidth')).toBe(320);
    expect(await findOverflowingTexts(app.page)).toEqual([]);
  });

  test('labels each list item with its visible text', async () => {
    expect(await findUnlabelledItemTexts(app.page)).toEqual([]);
  });

  test.each(['light', 'dark'] as const)('meets WCAG 2.1 AA in %s mode', async (colorScheme) => {
    await app.setColorScheme(colorScheme);

    expect(await findAxeViolations(app.page)).toEqual([]);
  });
});
