import { buildMedia, buildOccurrence } from '../../fakeGbif';
import { TRIP_SPECIES_KEYS } from '../../support/tripArea';

import { createContext, isImageUrl, REQUEST, waitForDownload } from './support';

const { tit } = TRIP_SPECIES_KEYS;

describe('an update', () => {
  /** Saves an area, empties the cache and gives the tit a newer record with another photo. */
  async function prepareUpdate() {
    const context = await createContext();
    await context.downloadArea();
    await context.runtime.resultCache.clear();
    const newRecord = buildOccurrence({
      speciesKey: tit,
      eventDate: '2028-01-01',
      media: [buildMedia({ creator: 'New photographer' })],
    });
    context.gbif.setData({ occurrences: [...context.data.occurrences, newRecord] });
    context.gbif.requests.length = 0;
    return { ...context, previousArea: context.getState().areas[0] };
  }

  test('bypasses the cached ranking', async () => {
    const { data, gbif, getState, downloadArea } = await createContext();
    await downloadArea();
    gbif.setData({ occurrences: data.occurrences.slice(1) });

    await downloadArea();

    expect(getState().areas).toMatchObject([{ ranking: { totalRecordCount: 12 } }]);
  });

  test('downloads only the new images', async () => {
    const { gbif, downloadArea } = await prepareUpdate();

    await downloadArea();

    expect(gbif.requests.filter(({ url }) => isImageUrl(url))).toHaveLength(1);
  });

  test('keeps the previous photo of a species whose new image fails', async () => {
    const { gbif, getState, downloadArea, previousArea } = await prepareUpdate();
    gbif.addFault({ type: 'status', status: 502 }, { matches: isImageUrl });

    await downloadArea();

    expect(getState().areas[0].ranking.totalRecordCount).toBe(14);
    expect(getState().areas[0].profiles[tit].photo).toEqual(previousArea.profiles[tit].photo);
  });

  test('changes no file when it fails', async () => {
    const { gbif, fileStorage, getState, downloadArea, previousArea } = await prepareUpdate();
    const expectedFiles = new Map(fileStorage.files);
    gbif.addFault({ type: 'networkFailure' }, { matches: isImageUrl });

    await downloadArea();

    expect(getState()).toMatchObject({ areas: [previousArea], download: { failure: 'network' } });
    expect(fileStorage.files).toEqual(expectedFiles);
  });

  test('keeps a name that was given between its failure and its retry', async () => {
    const { gbif, getState, downloadArea } = await prepareUpdate();
    const removeFault = gbif.addFault({ type: 'networkFailure' });
    await downloadArea();
    removeFault();

    await getState().renameArea(REQUEST.id, 'Renamed');
    await downloadArea(getState().download.request);

    expect(getState().areas).toMatchObject([{ name: 'Renamed' }]);
  });

  test('does not restore an area that is deleted while it runs', async () => {
    const { gbif, fileStorage, getState } = await prepareUpdate();
    gbif.addFault({ type: 'delay', delayMs: 100 });
    getState().startDownload(REQUEST);

    await getState().deleteArea(REQUEST.id);
    await waitForDownload();

    expect(getState()).toMatchObject({ areas: [], download: null });
    expect(fileStorage.files.size).toBe(0);
  });
});
