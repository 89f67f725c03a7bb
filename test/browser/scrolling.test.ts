import { openApp, type AppDriver } from '../../dev/automation/appDriver';
import { openList, scrollBy } from '../../dev/automation/scenes/steps';

import { setUpPreview } from './support/preview';

const DEVICE = { phone: 'regular', locale: 'en-IE' } as const;
const GALLERY_PAGE_SIZE = 30;
/** Less than the list's height, so that every row is mounted at some step. */
const SCROLL_STEP = 560;

const preview = setUpPreview();

async function openWideSearch(tab: 'species' | 'gallery') {
  const settings = { radiusMeters: 100_000 } as const;
  const app = await openApp(preview.browser, preview.server.url, DEVICE, { settings });
  await openList(app, tab);
  await app.waitUntilIdle();
  return app;
}

/** Scrolls down in steps, and returns the labels of the items mounted after each. */
async function collectMountedLabels(app: AppDriver, testId: string, stepCount: number) {
  const labelsByStep: string[][] = [];
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await scrollBy(app, SCROLL_STEP);
    await app.waitUntilIdle();
    labelsByStep.push(
      await app.getItems(testId).evaluateAll((items) => items.map((item) => item.ariaLabel)),
    );
  }
  return labelsByStep;
}

describe('scrolling the gallery', () => {
  let labelsByStep: string[][];

  beforeAll(async () => {
    const app = await openWideSearch('gallery');
    labelsByStep = await collectMountedLabels(app, 'gallery-item', 10);
    await app.page.close();
  });

  test('loads further pages', () => {
    expect(new Set(labelsByStep.flat()).size).toBeGreaterThan(3 * GALLERY_PAGE_SIZE);
  });

  test('keeps fewer than two pages of cells mounted', () => {
    expect(labelsByStep.at(-1).length).toBeLessThan(2 * GALLERY_PAGE_SIZE);
  });
});

describe('scrolling the species list', () => {
  let labelsByStep: string[][];

  beforeAll(async () => {
    const app = await openWideSearch('species');
    labelsByStep = await collectMountedLabels(app, 'species-item', 6);
    await app.page.close();
  });

  test('loads the names of the rows that come into view', () => {
    const namedLabels = labelsByStep.flat().filter((label) => !label.startsWith('Loading'));

    expect(new Set(namedLabels).size).toBeGreaterThan(40);
  });

  test('keeps fewer than 25 rows mounted', () => {
    expect(labelsByStep.at(-1).length).toBeLessThan(25);
  });
});

test('a tap on the active tab scrolls its list back to the top', async () => {
  const app = await openWideSearch('species');
  const getScrollOffset = () =>
    app.page.getByTestId('species-list').evaluate((list) => list.scrollTop);
  await scrollBy(app, SCROLL_STEP);
  await app.waitUntilIdle();
  expect(await getScrollOffset()).toBeGreaterThan(0);

  await app.openTab('species');
  await app.waitUntilIdle();

  expect(await getScrollOffset()).toBe(0);
});
