import { fireEvent, screen } from '@testing-library/react-native';

import { buildOccurrences } from '../fakeGbif';
import { DEFAULT_FIX } from '../fakeServices';
import { isListRefreshing, pullToRefresh } from '../support/listActions';
import { advanceTime } from '../support/renderApp';
import { createSmallAreaServices, renderTab } from '../support/renderTab';
import {
  clearRequestLog,
  isGalleryUrl,
  isRankingUrl,
  listRankingCircles,
  listRequests,
} from '../support/requestLog';
import { offsetNorth, SMALL_AREA_LABELS, SPECIES_KEYS } from '../support/smallArea';
import {
  getItemLabels,
  openTab,
  pressControl,
  selectGroup,
  selectRadius,
} from '../support/userActions';

const BUSY_MESSAGE = 'The data service is busy, try again';

function pressGroup(label: string) {
  fireEvent.press(screen.getByRole('radio', { name: label }));
}

/** Opens Species on a GBIF that applies `fault` to ranking requests. */
function renderWithRankingFault(fault, options = {}) {
  const services = createSmallAreaServices();
  services.gbif.addFault(fault, { matches: isRankingUrl, ...options });
  return renderTab('species', services);
}

describe('header changes', () => {
  test('changes less than 400 ms apart send only the last search', async () => {
    const { gbif } = await renderTab('species');
    clearRequestLog(gbif);

    pressGroup('Animals');
    await advanceTime(350);
    pressGroup('Plants');
    await advanceTime(350);
    expect(gbif.requests).toEqual([]);

    await advanceTime(100);
    const requests = listRequests(gbif, isRankingUrl);
    expect(requests.map(({ url }) => url.searchParams.get('kingdomKey'))).toEqual(['6']);
  });

  test('the old rows leave the screen before the debounce ends', async () => {
    await renderTab('species');

    pressGroup('Plants');

    expect(getItemLabels('species-item')).toEqual([]);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a change aborts the request of the previous search', async () => {
    const { gbif } = await renderWithRankingFault({ type: 'hang' }, { count: 1 });

    await selectGroup('Plants');

    expect(listRequests(gbif, isRankingUrl).map(({ isAborted }) => isAborted)).toEqual([
      true,
      false,
    ]);
  });

  test('a slow response for the old radius is ignored', async () => {
    await renderWithRankingFault({ type: 'delay', delayMs: 5_000 }, { count: 1 });

    await selectRadius(5_000);
    await advanceTime(5_000);

    expect(getItemLabels('species-item')[0]).toBe('Oak, Quercus robur, 5 records');
  });

  test('a change loads the visible tab only', async () => {
    const { gbif } = await renderTab('species');
    await openTab('gallery');
    clearRequestLog(gbif);

    await selectGroup('Plants');

    expect(getItemLabels('gallery-item')).toHaveLength(2);
    expect(listRequests(gbif, (url) => !isGalleryUrl(url))).toEqual([]);
  });

  test('a hidden tab loads the changed search when it is opened', async () => {
    await renderTab('species');
    await openTab('gallery');
    await selectGroup('Fungi');

    await openTab('species');

    expect(getItemLabels('species-item')).toEqual(['Fly Agaric, Amanita muscaria, 1 record']);
  });

  test('returning to an earlier search sends no request', async () => {
    const { gbif } = await renderTab('species');
    await selectGroup('Plants');
    clearRequestLog(gbif);

    await selectGroup('All life');

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
    expect(gbif.requests).toEqual([]);
  });
});

describe('refresh', () => {
  test('pull to refresh bypasses the cache without a new fix', async () => {
    const { gbif, location } = await renderTab('species');
    gbif.setData({ occurrences: buildOccurrences(9, { speciesKey: SPECIES_KEYS.daisy }) });

    await pullToRefresh('species-list');

    expect(getItemLabels('species-item')).toEqual(['Daisy, Bellis perennis, 9 records']);
    expect(location.callCounts.getFix).toBe(1);
  });

  test('the pull indicator stays until the response has arrived', async () => {
    const { gbif } = await renderTab('species');
    gbif.addFault({ type: 'delay', delayMs: 1_000 });

    await pullToRefresh('species-list');
    expect(isListRefreshing('species-list')).toBe(true);

    await advanceTime(1_000);
    expect(isListRefreshing('species-list')).toBe(false);
  });

  test('the header button searches around a new fix', async () => {
    const { gbif, location } = await renderTab('species');
    location.setState({ fix: { ...DEFAULT_FIX, ...offsetNorth(3_000) } });
    clearRequestLog(gbif);

    await pressControl('Refresh');

    expect(listRankingCircles(gbif)).toEqual(['43.7966,11.2558,1000m']);
    expect(getItemLabels('species-item')).toEqual(['Oak, Quercus robur, 5 records']);
  });

  test('the header button repeats the search, and no look-up, for an unchanged fix', async () => {
    const { gbif } = await renderTab('species');
    clearRequestLog(gbif);

    await pressControl('Refresh');

    expect(gbif.requests.map(({ url }) => isRankingUrl(url))).toEqual([true]);
  });

  test('the header button does not repeat a request that is in flight', async () => {
    const { gbif } = await renderWithRankingFault({ type: 'delay', delayMs: 5_000 });

    await pressControl('Refresh');

    expect(listRequests(gbif, isRankingUrl)).toHaveLength(1);
  });
});

describe('failures', () => {
  test.each([429, 503])('status %i is retried after 2 s', async (status) => {
    // Rendering and opening the tab take 1.2 s.
    const { gbif } = await renderWithRankingFault({ type: 'status', status }, { count: 1 });
    await advanceTime(700);
    expect(listRequests(gbif, isRankingUrl)).toHaveLength(1);

    await advanceTime();

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('a second busy status shows the error state, without a third request', async () => {
    const { gbif } = await renderWithRankingFault({ type: 'status', status: 500 });

    await advanceTime(10_000);

    expect(screen.getByText(BUSY_MESSAGE)).toBeOnTheScreen();
    expect(listRequests(gbif, isRankingUrl)).toHaveLength(2);
  });

  test('Retry-After: 10 replaces the 2 s delay', async () => {
    const fault = { type: 'status', status: 429, retryAfterSeconds: 10 };
    const { gbif } = await renderWithRankingFault(fault, { count: 1 });
    await advanceTime(8_000);
    expect(gbif.requests).toHaveLength(1);

    await advanceTime(1_500);

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('a request that hangs shows the error state after 15 s', async () => {
    await renderWithRankingFault({ type: 'hang' });
    await advanceTime(13_000);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(1_500);

    expect(screen.getByText('The data service took too long, try again')).toBeOnTheScreen();
  });

  test('Retry loads the list after an error', async () => {
    const { gbif } = await renderWithRankingFault({ type: 'htmlBody' });
    gbif.clearFaults();

    await pressControl('Retry');

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test.each([
    [{ type: 'status', status: 503 }, BUSY_MESSAGE],
    [{ type: 'htmlBody' }, /unreadable answer/],
    [{ type: 'truncatedJson' }, /unreadable answer/],
  ])('a refresh that meets %j keeps the cached rows under its message', async (fault, message) => {
    const { gbif } = await renderTab('species');
    gbif.addFault(fault);

    await pullToRefresh('species-list');
    await advanceTime(2_000);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('returning to a search that failed shows loading, not its old error', async () => {
    await renderWithRankingFault({ type: 'htmlBody' }, { count: 2 });
    await selectGroup('Plants');

    pressGroup('All life');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});
