import { screen } from '@testing-library/react-native';

import { advanceTime, restartApp } from '../support/renderApp';
import {
  enterText,
  openSavedAreas,
  renderSpeciesTab,
  restartOffline,
  saveArea,
  selectAreaAction,
} from '../support/tripActions';
import { TRIP_LABELS } from '../support/tripArea';
import { getItemLabels, openTab, pressControl, selectGroup } from '../support/userActions';

const imageRequests = { matches: ({ pathname }: URL) => pathname.startsWith('/v1/image/') };

function getAreaNames() {
  return getItemLabels('saved-area-item').map((label) => label.split(',')[0]);
}

describe('going back with a typed name', () => {
  beforeEach(async () => {
    await renderSpeciesTab();
    await pressControl('Save for offline');
    await enterText('Name', 'Trip');
    await pressControl('Back');
  });

  test('keeps the name when the question is cancelled', async () => {
    await pressControl('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trip');
  });

  test('returns to Species when the question is confirmed', async () => {
    await pressControl('Leave');

    expect(screen.getByRole('heading', { name: 'Species' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('lists the area with its search, size and date', async () => {
    await renderSpeciesTab();

    await saveArea('Trip');

    expect(getItemLabels('saved-area-item')).toEqual([
      expect.stringMatching(/^Trip, 1 km · All life, 5 species, [\d.]+\skB, 10 Jan 2027$/),
    ]);
  });

  test('says beforehand that the base map is not saved', async () => {
    await renderSpeciesTab();

    await pressControl('Save for offline');

    expect(screen.getByText('The base map is not saved')).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await renderSpeciesTab();

    await saveArea('   ');

    expect(screen.getByText('Give this area a name')).toBeOnTheScreen();
  });

  test('shows the progress and the size', async () => {
    const { gbif } = await renderSpeciesTab();
    gbif.addFault({ type: 'hang' }, imageRequests);

    await saveArea('Trip');

    expect(screen.getByRole('progressbar', { name: 'Saving “Trip”' })).toBeOnTheScreen();
    expect(screen.getByText(/^50% · [\d.]+ kB$/)).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const { gbif } = await renderSpeciesTab();
    gbif.addFault({ type: 'hang' }, imageRequests);
    await saveArea('Trip');

    await pressControl('Cancel');

    expect(screen.getByText('No saved areas yet')).toBeOnTheScreen();
  });

  test('can be retried after a failure, which then leaves the screen', async () => {
    const { gbif } = await renderSpeciesTab();
    gbif.addFault({ type: 'networkFailure' }, { ...imageRequests, count: 1 });
    await saveArea('Trip');
    expect(screen.getByText('No connection. Connect and try again')).toBeOnTheScreen();
    gbif.addFault({ type: 'delay', delayMs: 1_000 }, { ...imageRequests, count: 1 });

    await pressControl('Retry');

    expect(screen.queryByText('Couldn’t save “Trip”')).toBeNull();
    await advanceTime();
    expect(getAreaNames()).toEqual(['Trip']);
  });

  test('names a full disk as the cause of a failure', async () => {
    const { fileStorage } = await renderSpeciesTab();
    fileStorage.setFull(true);

    await saveArea('Trip');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  test('reports the photos that could not be saved', async () => {
    const { gbif } = await renderSpeciesTab();
    gbif.addFault({ type: 'status', status: 404 }, { ...imageRequests, count: 2 });

    await saveArea('Trip');

    expect(screen.getByText('2 photos could not be saved')).toBeOnTheScreen();
  });

  test('the same search again updates its area instead of adding one', async () => {
    await renderSpeciesTab();
    await saveArea('Trip');
    await pressControl('Back');

    await pressControl('Save for offline');
    await pressControl('Update');

    expect(getAreaNames()).toEqual(['Trip']);
  });
});

describe('the list', () => {
  test('has the newest area first', async () => {
    await renderSpeciesTab();
    await saveArea('Older');
    await pressControl('Back');
    await selectGroup('Plants');

    await saveArea('Newer');

    expect(getAreaNames()).toEqual(['Newer', 'Older']);
  });

  test('opens an area with its place and criteria, also without location permission', async () => {
    const services = await renderSpeciesTab();
    await selectGroup('Plants');
    await saveArea('Trip');
    await pressControl('Back');
    await selectGroup('Fungi');
    services.location.setState({ permission: 'denied' });
    await restartApp(services);
    await openSavedAreas();

    await selectAreaAction('Open');

    expect(getItemLabels('species-item')).toEqual([TRIP_LABELS.oak]);
    expect(screen.getByRole('button', { name: /^Trip/ })).toBeOnTheScreen();
  });

  test('updates an area', async () => {
    const { gbif } = await renderSpeciesTab();
    await saveArea('Trip');
    gbif.setData({ occurrences: [] });

    await selectAreaAction('Update');

    expect(getItemLabels('saved-area-item')).toEqual([expect.stringContaining('0 species')]);
  });

  test('keeps an area whose update fails', async () => {
    const { gbif } = await renderSpeciesTab();
    await saveArea('Trip');
    const expectedLabels = getItemLabels('saved-area-item');
    gbif.addFault({ type: 'networkFailure' });

    await selectAreaAction('Update');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getItemLabels('saved-area-item')).toEqual(expectedLabels);
  });

  test('renames an area', async () => {
    await renderSpeciesTab();
    await saveArea('Trip');
    await selectAreaAction('Rename');

    await enterText('Name', 'Lake walk');
    await pressControl('Save name');

    expect(getAreaNames()).toEqual(['Lake walk']);
  });

  test('keeps the typed name when a rename fails', async () => {
    const { fileStorage } = await renderSpeciesTab();
    await saveArea('Trip');
    await selectAreaAction('Rename');
    fileStorage.setFull(true);

    await enterText('Name', 'Lake walk');
    await pressControl('Save name');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lake walk');
  });

  test('deletes an area only after a confirmation', async () => {
    const { fileStorage } = await renderSpeciesTab();
    await saveArea('Trip');
    await selectAreaAction('Delete');
    expect(fileStorage.files.size).toBeGreaterThan(0);

    await pressControl('Delete area');

    expect(screen.getByText('No saved areas yet')).toBeOnTheScreen();
    expect(fileStorage.files.size).toBe(0);
  });

  test('keeps its areas after "Clear cached results"', async () => {
    const services = await renderSpeciesTab();
    await saveArea('Trip');
    await pressControl('Back');
    await openTab('about');

    await pressControl(/^Clear cached results/);
    await restartOffline(services, { elapsedMs: 0 });

    expect(getItemLabels('species-item')).toEqual(Object.values(TRIP_LABELS));
  });
});
