import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocationService, createFakeNetworkService } from '../fakeServices';

import { advanceTime, renderApp } from './renderApp';
import { createSmallAreaServices, renderTab } from './renderTab';
import { pressControl, pressElement, selectRadius } from './userActions';

type Tab = Parameters<typeof renderTab>[0];

async function openFromTab(tab: Tab, ...buttonNames: (string | RegExp)[]) {
  await renderTab(tab);
  for (const buttonName of buttonNames) await pressControl(buttonName);
}

async function openFirstItem(tab: Tab, testId: string) {
  await renderTab(tab);
  await pressElement(screen.getAllByTestId(testId)[0]);
}

function renderWithPermission(permission: 'undetermined' | 'denied') {
  return renderApp(
    createSmallAreaServices({ location: createFakeLocationService({ permission }) }),
  );
}

async function renderMap(radiusMeters: number) {
  await renderTab('map');
  await selectRadius(radiusMeters);
}

async function saveArea() {
  await openFromTab('species', 'Save for offline');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Park');
  await pressControl('Save area');
  await advanceTime(2_000);
}

/** Each function renders the app and opens the screen or sheet of its name. */
export const SCREEN_ROUTES = {
  permission: () => renderWithPermission('undetermined'),
  deniedPermission: () => renderWithPermission('denied'),
  mapHeatmap: () => renderMap(5_000),
  mapPins: () => renderMap(250),
  species: () => renderTab('species'),
  speciesCards: () => openFromTab('species', 'Show as cards'),
  offline: () =>
    renderTab(
      'species',
      createSmallAreaServices({ network: createFakeNetworkService({ isOnline: false }) }),
    ),
  gallery: () => renderTab('gallery'),
  datasets: () => renderTab('datasets'),
  about: () => renderTab('about'),
  speciesDetail: () => openFirstItem('species', 'species-item'),
  recordDetail: () => openFirstItem('gallery', 'gallery-item'),
  datasetDetail: () => openFirstItem('datasets', 'dataset-item'),
  photoViewer: () => openFromTab('species', /^House Sparrow/, /^Photo 1 of/),
  findSpecies: () => openFromTab('species', 'Find a species'),
  searchCenterPicker: () => openFromTab('species', /Choose a place$/),
  nameLanguage: () => openFromTab('about', /^Species names/),
  saveArea: () => openFromTab('species', 'Save for offline'),
  savedAreas: saveArea,
  radiusSheet: () => openFromTab('species', /^Search radius/),
  exportSheet: () => openFromTab('species', 'Share the list'),
  appearanceSheet: () => openFromTab('about', /^Appearance/),
  async filterSheet() {
    await openFromTab('species', 'Filters');
    await pressControl('Choose months', 'radio');
    await pressControl('Choose years', 'radio');
  },
  async savedAreaSheet() {
    await saveArea();
    await pressControl(/^Park/);
  },
};
