import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildDataset, buildMedia, buildOccurrence, LICENSE_URLS } from '../fakeGbif';
import { changeNetworkStatus } from '../support/deviceEvents';
import { createTestServices } from '../support/renderApp';
import { renderTab } from '../support/renderTab';
import { createPhotoArea, offsetNorth } from '../support/smallArea';
import { getItemLabels, pressControl, pressElement } from '../support/userActions';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const RECORD_KEY = 4_900_000_001;
const RECORD_URL = `https://www.gbif.org/occurrence/${RECORD_KEY}`;
const CITATION = `Passer domesticus (Linnaeus, 1758). Occurrence ${RECORD_KEY}, dataset Sample observations, accessed 2027-01-10 via the open biodiversity database.`;

async function openSpecies(data) {
  const services = await renderTab('species', createTestServices({ data }));
  await pressElement(screen.getByTestId('species-item'));
  return services;
}

function createRecordServices(overrides = {}) {
  const record = buildOccurrence({ key: RECORD_KEY, media: [buildMedia()], ...overrides });
  return createTestServices({ data: { occurrences: [record] } });
}

async function openRecord(services = createRecordServices()) {
  await renderTab('gallery', services);
  await pressElement(screen.getByTestId('gallery-item'));
  return services;
}

describe('Species detail', () => {
  test('shows the names, the group and the count within the radius', async () => {
    await openSpecies(createPhotoArea(3));

    expect(screen.getByRole('heading', { name: /House Sparrow/ })).toHaveTextContent(
      /Passer domesticus/,
    );
    expect(screen.getByText('Animals')).toBeOnTheScreen();
    expect(screen.getByText('3 records within 1 km')).toBeOnTheScreen();
  });

  test('shows at most 12 photos', async () => {
    await openSpecies(createPhotoArea(25));

    expect(screen.getByText('1 / 12')).toBeOnTheScreen();
  });

  test('lists the latest 20 records', async () => {
    await openSpecies(createPhotoArea(25));

    const labels = getItemLabels('record-item');
    expect(labels).toHaveLength(20);
    expect(labels[0]).toMatch(/^25 Sept 2026/);
    expect(labels[19]).toMatch(/^15 Mar 2026/);
  });

  test.each([
    ['Photographed nearby', 0],
    ['Photographed elsewhere', 50_000],
  ])('labels the first photo "%s" at %i m', async (expectedLabel, distanceMeters) => {
    const photoRecord = buildOccurrence({ ...offsetNorth(distanceMeters), media: [buildMedia()] });
    await openSpecies({ occurrences: [buildOccurrence(), photoRecord] });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('a latest record opens Record detail', async () => {
    await openSpecies(createPhotoArea(2));

    await pressElement(screen.getAllByTestId('record-item')[1]);

    expect(screen.getByLabelText('Observed, 15 September 2026')).toBeOnTheScreen();
  });

  test('the button opens the species page', async () => {
    const { actionLog } = await openSpecies(createPhotoArea(1));

    await pressControl('Species page', 'link');

    expect(actionLog.openedUrls).toEqual(['https://www.gbif.org/species/5231190']);
  });

  async function openSpeciesOffline() {
    const services = await renderTab('species', createTestServices({ data: createPhotoArea(2) }));
    await changeNetworkStatus(services, { isOnline: false });
    await pressElement(screen.getByTestId('species-item'));
    return services;
  }

  test('offline, shows the count of the row and says what needs a connection', async () => {
    await openSpeciesOffline();

    expect(screen.getByText('2 records within 1 km')).toBeOnTheScreen();
    expect(screen.getByText(/latest records and more photos need a connection/)).toBeOnTheScreen();
  });

  test('loads the latest records on reconnecting', async () => {
    const services = await openSpeciesOffline();

    await changeNetworkStatus(services, { isOnline: true });

    expect(getItemLabels('record-item')).toHaveLength(2);
  });

  test('Retry loads every section that failed, including the photos', async () => {
    const services = await renderTab('species', createTestServices({ data: createPhotoArea(2) }));
    services.gbif.addFault({ type: 'networkFailure' });
    await pressElement(screen.getByTestId('species-item'));
    services.gbif.clearFaults();

    await pressElement(screen.getAllByRole('button', { name: 'Retry' })[0]);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });
});

describe('Record detail', () => {
  test('shows every specified field', async () => {
    await openRecord(createRecordServices({ ...offsetNorth(40), recordedBy: 'Ada | Ben|Cy' }));

    for (const label of [
      'House Sparrow, Passer domesticus (Linnaeus, 1758), Open species',
      'Observed, 12 May 2024',
      'Distance from you, 40 m',
      'Basis of record, Human observation',
      'Recorded by, Ada, Ben, Cy',
      'Dataset, Sample observations',
      'Record license, CC BY 4.0',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Observed, Date unknown', { eventDate: undefined }],
    ['Basis of record, Sound recording', { basisOfRecord: 'SOUND_RECORDING' }],
    [
      'Distance from you, 40 m · approximate location, within 28.0 km',
      { ...offsetNorth(40), coordinateUncertaintyInMeters: 28_000 },
    ],
  ])('shows "%s"', async (expectedLabel, overrides) => {
    await openRecord(createRecordServices(overrides));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('omits the row of a missing recordedBy', async () => {
    await openRecord(createRecordServices({ recordedBy: undefined }));

    expect(screen.queryByText('Recorded by')).toBeNull();
  });

  test("shows the record's license and the photo's creator and license separately", async () => {
    const media = [buildMedia({ creator: 'Ada', license: '© All rights reserved' })];
    await openRecord(createRecordServices({ license: LICENSE_URLS.CC0_1_0, media }));

    expect(screen.getByLabelText('Record license, CC0 1.0')).toBeOnTheScreen();
    expect(screen.getByText(/Ada.*© All rights reserved/)).toBeOnTheScreen();
  });

  test('requests an http TIFF from the image service, and shows a placeholder if that fails', async () => {
    const media = [
      buildMedia({ type: 'Sound' }),
      buildMedia({ identifier: undefined }),
      buildMedia({ identifier: 'http://example.org/a.tif', format: 'image/tiff' }),
    ];
    await openRecord(createRecordServices({ media }));
    const page = within(screen.getByRole('button', { name: /^Photo 1 of 1/ }));
    const image = page.getByTestId('photo', INCLUDE_HIDDEN);
    expect([image.props.source].flat()[0].uri).toMatch('https://api.gbif.test/v1/image/cache/');

    fireEvent(image, 'error', { nativeEvent: {} });

    expect(page.getByTestId('photo-placeholder', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('"View source record" opens the record on gbif.org', async () => {
    const { actionLog } = await openRecord();

    await pressControl('View source record', 'link');

    expect(actionLog.openedUrls).toEqual([RECORD_URL]);
  });

  test('"Copy citation" copies the specified sentence with the fetch date', async () => {
    const { actionLog } = await openRecord();
    jest.setSystemTime(new Date(2027, 0, 11, 8));

    await pressControl('Copy citation');

    expect(actionLog.copiedTexts).toEqual([CITATION]);
    expect(screen.getByText('Citation copied')).toBeOnTheScreen();
  });

  test('Share sends the citation, the record URL and the dataset DOI', async () => {
    const { actionLog } = await openRecord();

    await pressControl('Share');

    const doiUrl = `https://doi.org/${buildDataset().doi}`;
    expect(actionLog.sharedTexts).toEqual([[CITATION, RECORD_URL, doiUrl].join('\n')]);
  });

  test('Share is busy, and sends nothing, while the dataset title loads', async () => {
    const services = createRecordServices();
    const matchesUrl = (url) => url.pathname.startsWith('/v1/dataset/');
    services.gbif.addFault({ type: 'delay', delayMs: 2_000 }, { matches: matchesUrl });
    await openRecord(services);

    await pressControl('Share');

    expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
    expect(services.actionLog.sharedTexts).toEqual([]);
  });

  test.each([
    [/Open species$/, 'Species page'],
    [/^Dataset, /, 'View dataset page'],
  ])('the row %s opens the screen with "%s"', async (rowName, expectedLinkName) => {
    await openRecord();

    await pressControl(rowName);

    expect(screen.getByRole('link', { name: expectedLinkName })).toBeOnTheScreen();
  });

  test('the viewer pages through the photos with their credits', async () => {
    const media = [buildMedia({ creator: 'Ada' }), buildMedia({ creator: 'Ben' })];
    await openRecord(createRecordServices({ media }));
    await pressControl(/^Photo 1 of 2/);
    const viewer = within(screen.getByTestId('photo-viewer'));
    expect(viewer.getByText(/Ada/)).toBeOnTheScreen();

    await pressControl('Next photo');
    expect(viewer.getByText(/Ben/)).toBeOnTheScreen();
  });

  test('Close leaves the viewer', async () => {
    await openRecord(createRecordServices({ media: [buildMedia()] }));
    await pressControl(/^Photo 1 of 1/);

    await pressControl('Close');

    expect(screen.queryByTestId('photo-viewer')).toBeNull();
  });
});
