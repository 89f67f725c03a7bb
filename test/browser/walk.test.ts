import { openApp, type AppDriver } from '../../dev/automation/appDriver';
import { openFirstItem } from '../../dev/automation/scenes/steps';

import { setUpPreview } from './support/preview';

const preview = setUpPreview();

describe('a walk through the five tabs and the three detail screens', () => {
  let app: AppDriver;

  async function visitDetail(tab: 'species' | 'gallery' | 'datasets', expectedText: string) {
    await openFirstItem(app, tab);
    await app.waitForText(expectedText);
    await app.waitUntilIdle();
    await app.press(app.t('common.back'));
  }

  beforeAll(async () => {
    app = await openApp(preview.browser, preview.server.url, { phone: 'regular', locale: 'en-IE' });
    await app.waitForText(app.t('map.allSpecies'));
    await app.waitUntilIdle();
    await app.press(app.t('map.zoomInHint'));
    await app.getItems('record-item').first().waitFor();
    await visitDetail('species', app.t('species.latestRecords'));
    await visitDetail('gallery', app.t('record.copyCitation'));
    await visitDetail('datasets', app.t('datasets.topSpecies'));
    await app.openTab('about');
    await app.waitForText(app.t('about.privacyApp'));
    await app.waitUntilIdle();
  });

  test('logs no console error', () => {
    expect(app.errorMessages).toEqual([]);
  });

  test('requests no host but loopback', () => {
    const hostnames = app.requestUrls.map(({ hostname }) => hostname).filter(Boolean);

    expect(new Set(hostnames)).toEqual(new Set(['127.0.0.1']));
  });
});
