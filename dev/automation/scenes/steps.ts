import type { AppDriver } from '../appDriver';

const ITEM_TEST_IDS = {
  species: 'species-item',
  gallery: 'gallery-item',
  datasets: 'dataset-item',
};

type ListTab = keyof typeof ITEM_TEST_IDS;

export async function openList(app: AppDriver, tab: ListTab) {
  await app.openTab(tab);
  await app.getItems(ITEM_TEST_IDS[tab]).first().waitFor();
}

export async function openFirstItem(app: AppDriver, tab: ListTab) {
  await app.openTab(tab);
  await app.pressFirstItem(ITEM_TEST_IDS[tab]);
  await app.getControl(app.t('common.back')).waitFor();
}

export async function openSheet(app: AppDriver, buttonLabel: string) {
  await app.press(buttonLabel);
  await app.page.getByRole('dialog').waitFor();
}

/** Restarts the app without a network, on what it has stored so far. */
export async function restartOffline(app: AppDriver) {
  await app.waitUntilIdle();
  await app.restart({ scenario: 'offline' });
}

/** Scrolls the container under the middle of the window. */
export async function scrollBy(app: AppDriver, distance: number) {
  await app.waitUntilIdle();
  const { width = 0, height = 0 } = app.page.viewportSize() ?? {};
  await app.page.mouse.move(width / 2, height / 2);
  await app.page.mouse.wheel(0, distance);
}
