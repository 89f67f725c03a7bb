import { fireEvent, screen, within } from '@testing-library/react-native';
import Papa from 'papaparse';

import { advanceTime, createTestServices, renderApp } from './renderApp';
import { createTripArea } from './tripArea';
import { openTab, pressControl, pressElement } from './userActions';

export const DAY_MS = 24 * 60 * 60 * 1_000;

/** Renders the app on its Species tab, by default with createTripArea(). */
export async function renderSpeciesTab(overrides = {}) {
  const services = await renderApp(createTestServices({ data: createTripArea(), ...overrides }));
  await openTab('species');
  return services;
}

/** Restarts without a network, by default after the cache has expired, and opens Species. */
export async function restartOffline(services, { elapsedMs = 3 * DAY_MS } = {}) {
  screen.unmount();
  services.network.setOnline(false);
  jest.setSystemTime(Date.now() + elapsedMs);
  await renderApp(services);
  await openTab('species');
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the filter sheet, presses each [name, role] control and closes the sheet. */
export async function selectFilters(...controls: [name: string, role: string][]) {
  await pressControl(/^Filters/);
  for (const [name, role] of controls) await pressControl(name, role);
  await pressControl('Done');
}

/** Saves the search of the Species tab, which leads to the Saved areas screen. */
export async function saveArea(name: string) {
  await pressControl('Save for offline');
  await enterText('Name', name);
  await pressControl('Save area');
}

export async function openSavedAreas() {
  await openTab('about');
  await pressControl(/^Saved areas/);
}

export async function selectAreaAction(action: 'Open' | 'Update' | 'Rename' | 'Delete') {
  await pressElement(screen.getAllByTestId('saved-area-item')[0]);
  await pressControl(action);
}

export async function exportList(format: 'Spreadsheet' | 'Photo checklist') {
  await pressControl('Share the list');
  await pressControl(format);
}

/** Returns the lines of a shared CSV file as objects keyed by column title. */
export function parseCsv({ content }: { content: string }) {
  return Papa.parse<Record<string, string>>(content, { header: true }).data;
}

/** Returns the URI of the first photo inside `element`, or null for a placeholder. */
export function getPhotoUri(element): string | null {
  const [photo] = within(element).queryAllByTestId('photo', { includeHiddenElements: true });
  return photo ? [photo.props.source].flat()[0].uri : null;
}
