import { screen } from '@testing-library/react-native';

import { createFakeGbif } from '../fakeGbif';
import { advanceTime } from '../support/renderApp';
import {
  exportList,
  parseCsv,
  renderSpeciesTab,
  restartOffline,
  saveArea,
  selectFilters,
} from '../support/tripActions';
import { createSpeciesRichArea, createTripArea, TRIP_SPECIES_KEYS } from '../support/tripArea';
import { pressControl } from '../support/userActions';

const isImageUrl = ({ pathname }: URL) => pathname.startsWith('/v1/image/');
const isOakUrl = ({ pathname }: URL) => pathname.startsWith(`/v1/species/${TRIP_SPECIES_KEYS.oak}`);
const countPhotos = (html: string) => html.split('<img ').length - 1;

describe('the spreadsheet', () => {
  test('ranks by count, and ties by scientific name', async () => {
    const { actionLog } = await renderSpeciesTab();

    await exportList('Spreadsheet');

    const rows = parseCsv(actionLog.sharedFiles[0]).map((row) => Object.values(row).slice(0, 3));
    expect(rows).toEqual([
      ['1', 'Great Tit', 'Parus major'],
      ['2', 'European Robin', 'Erithacus rubecula'],
      ['3', 'Eurasian Jay', 'Garrulus glandarius'],
      ['4', "Hermann's Tortoise", 'Testudo hermanni'],
      ['5', '', 'Quercus robur'],
    ]);
  });

  test('includes the rows that were never on screen', async () => {
    const { actionLog } = await renderSpeciesTab({ data: createSpeciesRichArea(30) });

    await exportList('Spreadsheet');

    const rows = parseCsv(actionLog.sharedFiles[0]);
    expect(rows.at(-1)).toMatchObject({ Rank: '30', 'Scientific name': 'Genus030 alpha' });
  });

  test('keeps a name that resembles a formula as text', async () => {
    const data = createTripArea();
    data.species[0].vernacularNames = [{ language: 'eng', vernacularName: '=1+1' }];
    const { actionLog } = await renderSpeciesTab({ data });

    await exportList('Spreadsheet');

    expect(parseCsv(actionLog.sharedFiles[0])[0]['Common name']).toBe("'=1+1");
  });

  test('keeps the row of a species that GBIF no longer knows', async () => {
    const gbif = createFakeGbif(createTripArea());
    gbif.addFault({ type: 'status', status: 404 }, { matches: isOakUrl });
    const { actionLog } = await renderSpeciesTab({ gbif });

    await exportList('Spreadsheet');

    expect(parseCsv(actionLog.sharedFiles[0])[4]).toMatchObject({
      'Scientific name': 'Name not available',
      Records: '1',
    });
  });
});

describe('the photo checklist', () => {
  test('states the area, the filters, the date and the source', async () => {
    const { actionLog } = await renderSpeciesTab();
    await selectFilters(['Birds', 'checkbox'], ['This month', 'radio']);

    await exportList('Photo checklist');

    const [html] = actionLog.printedPages;
    expect(html).toContain('43.7696, 11.2558 · 1 km · Birds · January');
    expect(html).toContain('GBIF.org, accessed 10 Jan 2027');
  });

  test('embeds and credits Creative Commons photos only', async () => {
    const { actionLog } = await renderSpeciesTab();

    await exportList('Photo checklist');

    const [html] = actionLog.printedPages;
    expect(countPhotos(html)).toBe(3);
    expect(html).toContain('Tit photographer · CC BY 4.0');
    expect(html).not.toContain('Jay photographer');
  });

  test('says "Top 100" for a ranking that omits species', async () => {
    const { actionLog } = await renderSpeciesTab({ data: createSpeciesRichArea(101) });

    await exportList('Photo checklist');

    expect(actionLog.printedPages[0]).toContain('Top 100 · 201 records');
  });
});

describe('offline from a saved area', () => {
  test('the checklist has its photos, under the escaped name of the area', async () => {
    const services = await renderSpeciesTab();
    await saveArea('<b>Trip</b>');
    await restartOffline(services);

    await exportList('Photo checklist');

    const [html] = services.actionLog.printedPages;
    expect(countPhotos(html)).toBe(3);
    expect(html).toContain('<h1>&lt;b&gt;Trip&lt;/b&gt;</h1>');
  });

  test('the spreadsheet equals the online one', async () => {
    const services = await renderSpeciesTab();
    await exportList('Spreadsheet');
    await saveArea('Trip');
    await restartOffline(services);

    await exportList('Spreadsheet');

    const [onlineFile, offlineFile] = services.actionLog.sharedFiles;
    expect(offlineFile).toEqual(onlineFile);
  });

  test('an unreadable image file omits only its photo', async () => {
    const services = await renderSpeciesTab();
    await saveArea('Trip');
    const { files } = services.fileStorage;
    files.delete([...files.keys()].find((path) => path.endsWith('.jpg')));
    await restartOffline(services);

    await exportList('Photo checklist');

    expect(countPhotos(services.actionLog.printedPages[0])).toBe(2);
  });
});

describe('a failure', () => {
  test('of one name gives no file, and a second attempt gives a whole one', async () => {
    const { gbif, actionLog } = await renderSpeciesTab({ data: createSpeciesRichArea(30) });
    const matchesUrl = ({ pathname }: URL) => pathname === '/v1/species/1030/vernacularNames';
    gbif.addFault({ type: 'networkFailure' }, { matches: matchesUrl, count: 1 });

    await exportList('Spreadsheet');
    expect(screen.getByText('No connection. Connect and try again')).toBeOnTheScreen();
    expect(actionLog.sharedFiles).toEqual([]);

    await pressControl('Spreadsheet');
    expect(parseCsv(actionLog.sharedFiles[0])).toHaveLength(30);
  });

  test('of the connection while the photos load prints nothing', async () => {
    const { gbif, actionLog } = await renderSpeciesTab();
    gbif.addFault({ type: 'networkFailure' }, { matches: isImageUrl });

    await exportList('Photo checklist');

    expect(screen.getByText('No connection. Connect and try again')).toBeOnTheScreen();
    expect(actionLog.printedPages).toEqual([]);
  });

  test('of the share sheet is shown', async () => {
    const services = await renderSpeciesTab();
    jest.spyOn(services, 'shareFile').mockRejectedValue(new Error('No space left on device'));

    await exportList('Spreadsheet');

    expect(screen.getByText('Couldn’t share this, try again')).toBeOnTheScreen();
  });
});

test('a cancelled export prints nothing', async () => {
  const { gbif, actionLog } = await renderSpeciesTab();
  gbif.addFault({ type: 'delay', delayMs: 2_000 }, { matches: isImageUrl });
  await exportList('Photo checklist');

  await pressControl('Cancel');
  await advanceTime(10_000);

  expect(actionLog.printedPages).toEqual([]);
});
