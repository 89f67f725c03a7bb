import { screen } from '@testing-library/react-native';

import { createFakeLocationService } from '../fakeServices';
import { advanceTime, restartApp } from '../support/renderApp';
import { offsetNorth } from '../support/smallArea';
import { enterText, renderSpeciesTab, restartOffline, saveArea } from '../support/tripActions';
import { createSpeciesRichArea, TRIP_LABELS } from '../support/tripArea';
import { getItemLabels, pressControl, selectGroup } from '../support/userActions';

const isNameSearchUrl = ({ pathname }: URL) => pathname === '/v1/species/search';

async function findSpecies(text: string) {
  await pressControl('Find a species');
  await enterText('Common or scientific name', text);
}

test.each(['robin', 'erithacus', 'Erith'])('"%s" finds the robin with its count', async (text) => {
  await renderSpeciesTab();

  await findSpecies(text);

  expect(getItemLabels('species-item')).toEqual([TRIP_LABELS.robin]);
});

test('a species outside the top 100 has its nearby count', async () => {
  await renderSpeciesTab({ data: createSpeciesRichArea(101) });

  await findSpecies('Genus101');

  expect(getItemLabels('species-item')).toEqual(['Genus101 alpha, 1 record']);
});

test('a result opens its species', async () => {
  await renderSpeciesTab();
  await findSpecies('robin');

  await pressControl(TRIP_LABELS.robin);

  expect(screen.getByText('3 records within 1 km')).toBeOnTheScreen();
});

test('a count that the group restricts says so', async () => {
  await renderSpeciesTab();
  await selectGroup('Plants');

  await findSpecies('robin');

  expect(getItemLabels('species-item')).toEqual(['European Robin, Erithacus rubecula, 0 records']);
  expect(screen.getByText('Counting only: 1 km · Plants')).toBeOnTheScreen();
});

test('a name without a match offers to try another', async () => {
  await renderSpeciesTab();
  await findSpecies('unicorn');

  await pressControl('Try another name');

  expect(screen.getByLabelText('Common or scientific name')).toHaveDisplayValue('');
});

test('a failed search can be retried', async () => {
  const { gbif } = await renderSpeciesTab({ data: createSpeciesRichArea(101) });
  gbif.addFault({ type: 'status', status: 503 }, { matches: isNameSearchUrl, count: 2 });
  await findSpecies('Genus101');
  await advanceTime(2_000);

  await pressControl('Retry');

  expect(getItemLabels('species-item')).toEqual(['Genus101 alpha, 1 record']);
});

test('Retry without a fix does not send the stored position', async () => {
  const services = await renderSpeciesTab();
  services.location.setState({ fixMode: 'failing' });
  await restartApp(services);
  await findSpecies('robin');
  services.gbif.requests.length = 0;

  await pressControl('Retry');

  expect(services.gbif.requests.filter(({ url }) => url.search.includes('geoDistance'))).toEqual(
    [],
  );
});

describe('offline', () => {
  test('a cached name matches in any case and without its accents', async () => {
    const locale = { languageTags: ['ca-ES', 'en-IE'], measurementSystem: 'metric' };
    const services = await renderSpeciesTab({ locale });
    await restartOffline(services, { elapsedMs: 0 });

    await findSpecies('MALLERENGA CARBONERA COMU');

    expect(getItemLabels('species-item')).toEqual([
      'Mallerenga carbonera comú, Parus major, 4 records',
    ]);
    expect(screen.getByText('Searching only the names already on this phone')).toBeOnTheScreen();
  });

  test('the names of a saved area match after the cache has expired', async () => {
    const services = await renderSpeciesTab();
    await saveArea('Trip');
    await restartOffline(services);

    await findSpecies('hermanns');

    expect(getItemLabels('species-item')).toEqual([TRIP_LABELS.tortoise]);
  });

  test('a cached species that a complete ranking lacks has 0 records', async () => {
    const location = createFakeLocationService({
      fix: { ...offsetNorth(5_000), accuracyMeters: 5 },
    });
    const services = await renderSpeciesTab({ location });
    await findSpecies('robin');
    await restartOffline(services, { elapsedMs: 0 });

    await findSpecies('europ');

    expect(getItemLabels('species-item')).toEqual([
      'European Robin, Erithacus rubecula, 0 records',
    ]);
  });
});
