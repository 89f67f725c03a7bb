import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../fakeServices';
import { renderApp, restartApp } from '../support/renderApp';
import { createSmallAreaServices, renderTab } from '../support/renderTab';
import { clearRequestLog, listRankingCircles } from '../support/requestLog';
import { SMALL_AREA_LABELS } from '../support/smallArea';
import {
  getItemLabels,
  openTab,
  pressControl,
  selectGroup,
  selectRadius,
} from '../support/userActions';

async function selectNameLanguage(endonym: RegExp) {
  await pressControl(/^Species names/);
  await pressControl(endonym, 'radio');
}

describe('About', () => {
  test('the privacy statement says who receives the position and the map area', async () => {
    await renderTab('about');

    expect(screen.getByText(/position is rounded .* goes to GBIF/)).toHaveTextContent(
      /GBIF and Google Maps see which map area you view/,
    );
    expect(screen.getByText(/no accounts, .* cookies or identifiers/)).toBeOnTheScreen();
    expect(screen.getByText(/not backed up to the cloud/)).toBeOnTheScreen();
  });

  test('the source link opens gbif.org', async () => {
    const { actionLog } = await renderTab('about');

    await pressControl('Visit GBIF.org', 'link');

    expect(actionLog.openedUrls).toEqual(['https://www.gbif.org']);
  });

  test('a link that cannot be opened shows a message', async () => {
    const services = await renderTab('about');
    jest.spyOn(services, 'openUrl').mockRejectedValue(new Error('No browser is installed'));

    await pressControl('Visit GBIF.org', 'link');

    expect(screen.getByText('Couldn’t open the browser')).toBeOnTheScreen();
  });

  test('the size of the cached results drops to zero when they are cleared', async () => {
    await renderTab('about');

    await pressControl(/^Clear cached results, [1-9]/);

    expect(screen.getByRole('button', { name: /^Clear cached results, 0/ })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('survive a restart', async () => {
    const services = await renderTab('species');
    await selectRadius(5_000);
    await selectGroup('Fungi');
    await openTab('about');
    await pressControl('Imperial', 'radio');
    await selectNameLanguage(/^Deutsch/);
    await pressControl(/^Appearance/);
    await pressControl('Light', 'radio');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Search radius, 3.1 mi' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Fungi' })).toBeChecked();
    await openTab('about');
    expect(screen.getByRole('button', { name: 'Species names, Deutsch' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Appearance, Light' })).toBeOnTheScreen();
  });

  test('a stored radiusMeters of 300 gives the default radius and keeps the group', async () => {
    const settings = JSON.stringify({ version: 1, fields: { radiusMeters: 300, group: 'plants' } });
    const keyValueStorage = createFakeKeyValueStorage({ settings });

    await renderApp(createSmallAreaServices({ keyValueStorage }));

    expect(screen.getByRole('button', { name: 'Search radius, 1 km' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Plants' })).toBeChecked();
  });

  test('a setting that cannot be saved still applies, with a message', async () => {
    const { keyValueStorage } = await renderTab('about');
    keyValueStorage.setFull(true);

    await pressControl('Imperial', 'radio');

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
    expect(screen.getByText(/^Couldn’t save your settings/)).toBeOnTheScreen();
  });

  test('numbers follow the app language, and requests keep the decimal point', async () => {
    const locale = { languageTags: ['de-DE'], measurementSystem: 'us' };

    const { gbif } = await renderApp(createSmallAreaServices({ locale }));

    expect(screen.getByRole('button', { name: /, 0,6\smi$/ })).toBeOnTheScreen();
    expect(listRankingCircles(gbif)).toEqual(['43.7696,11.2558,1000m']);
  });

  test('another name language needs no request', async () => {
    const { gbif } = await renderTab('species');
    await openTab('about');
    clearRequestLog(gbif);

    await selectNameLanguage(/^Español/);
    await openTab('species');

    expect(screen.getByText('Gorrión común')).toBeOnTheScreen();
    expect(gbif.requests).toEqual([]);
  });

  test('the language list is searched by English name', async () => {
    await renderTab('about');
    await pressControl(/^Species names/);

    fireEvent.changeText(screen.getByLabelText('Find a language'), 'dutch');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Nederlands/);
  });
});

describe('error screen', () => {
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('replaces a screen that throws while rendering, and leads back to the app', async () => {
    // React reports the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const MapView = jest.fn(() => {
      throw new Error('Injected render error');
    });
    await renderApp({ ...createSmallAreaServices(), MapView });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    MapView.mockImplementation(() => null);

    await pressControl('Back to the map');

    await openTab('species');
    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });
});
