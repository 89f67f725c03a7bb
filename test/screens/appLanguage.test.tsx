import { screen } from '@testing-library/react-native';

import { createTestServices, renderApp, restartApp } from '../support/renderApp';
import { openTab, pressControl } from '../support/userActions';

const GERMAN_LOCALE = { languageTags: ['de-DE'], measurementSystem: 'metric' };

test('the interface and its numbers follow the system language', async () => {
  await renderApp(createTestServices({ locale: GERMAN_LOCALE }));
  await openTab('datasets');

  expect(screen.getByText(/^Wer die 1\.\d{3} Nachweise im Umkreis von 1 km/)).toBeOnTheScreen();
});

test('the app language setting overrides the system language, also after a restart', async () => {
  const services = await renderApp(createTestServices({ locale: GERMAN_LOCALE }));
  await openTab('about');
  await pressControl(/^App-Sprache/);
  await pressControl('Français', 'radio');
  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Carte' })).toBeOnTheScreen();
});
