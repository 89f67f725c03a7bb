import { screen } from '@testing-library/react-native';

import { buildMedia, buildOccurrence, buildOccurrences } from '../fakeGbif';
import { changeNetworkStatus, resolveFix, returnToForeground } from '../support/deviceEvents';
import { pullToRefresh, scrollToRow } from '../support/listActions';
import { advanceTime, createTestServices, restartApp } from '../support/renderApp';
import { renderTab } from '../support/renderTab';
import { clearRequestLog, isGalleryUrl, listRequests } from '../support/requestLog';
import { createPhotoArea } from '../support/smallArea';
import { getItemLabels, openTab, pressControl, pressElement } from '../support/userActions';

const HOUR_MS = 3_600_000;
/** The first page of createPhotoArea() is ten months, each a heading and a row. */
const FIRST_PAGE_BOTTOM_ROW = 13;
const SECOND_PAGE_HEADING = 'November 2025';

function renderGallery(data = createPhotoArea(60)) {
  return renderTab('gallery', createTestServices({ data }));
}

function buildPhotoRecord(eventDate: string | undefined) {
  return buildOccurrence({ eventDate, media: [buildMedia()] });
}

function scrollToFirstPageBottom() {
  return scrollToRow('gallery-list', FIRST_PAGE_BOTTOM_ROW);
}

describe('layout', () => {
  test('photos are newest first under month headings, undated ones last', async () => {
    const eventDates = [undefined, '2026-01-05', '1987', '2026-09-02'];
    await renderGallery({ occurrences: eventDates.map(buildPhotoRecord) });

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Gallery', 'September 2026', 'January 2026', '1987', 'Date unknown']);
  });

  test('a photo opens its record', async () => {
    await renderGallery({ occurrences: ['2026-01-05', '2026-09-02'].map(buildPhotoRecord) });

    await pressElement(screen.getAllByTestId('gallery-item')[1]);

    expect(screen.getByLabelText('Observed, 5 January 2026')).toBeOnTheScreen();
  });

  test('an area whose records have no photos shows the empty state', async () => {
    await renderGallery({ occurrences: buildOccurrences(3) });

    expect(screen.getByText('No photos of all life within 1 km')).toBeOnTheScreen();
  });
});

describe('next page', () => {
  test('is not requested before the bottom is near', async () => {
    await renderGallery();
    expect(screen.queryByText(SECOND_PAGE_HEADING)).toBeNull();

    await scrollToFirstPageBottom();

    expect(screen.getByText(SECOND_PAGE_HEADING)).toBeOnTheScreen();
  });

  test('loads when the bottom was reached during a refresh', async () => {
    const { gbif } = await renderGallery();
    gbif.addFault({ type: 'delay', delayMs: 2_000 }, { count: 1 });
    await pullToRefresh('gallery-list');

    await scrollToFirstPageBottom();
    await advanceTime(2_000);

    expect(screen.getByText(SECOND_PAGE_HEADING)).toBeOnTheScreen();
  });

  test('loads when the bottom was reached before the fix of a relaunch', async () => {
    const services = await renderGallery();
    services.location.setState({ fixMode: 'deferred' });
    await restartApp(services);
    await openTab('gallery');
    await scrollToFirstPageBottom();

    await resolveFix(services, 0);

    expect(screen.getByText(SECOND_PAGE_HEADING)).toBeOnTheScreen();
  });

  test('does not extend the 24 h of the first page', async () => {
    const { gbif } = await renderGallery();
    await returnToForeground({ elapsedMs: 23 * HOUR_MS });
    await scrollToFirstPageBottom();
    await scrollToRow('gallery-list', 0);
    gbif.setData({ occurrences: [buildPhotoRecord('2027-01-09')] });

    await returnToForeground({ elapsedMs: 2 * HOUR_MS });

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});

describe('failed next page', () => {
  test('keeps the grid and offers a retry', async () => {
    const { gbif } = await renderGallery();
    gbif.addFault({ type: 'htmlBody' });

    await scrollToFirstPageBottom();

    expect(getItemLabels('gallery-item')).toContain('Passer domesticus, 5 Dec 2025');
    expect(screen.getByText(/unreadable answer/)).toBeOnTheScreen();
    gbif.clearFaults();
    await pressControl('Retry');
    expect(screen.getByText(SECOND_PAGE_HEADING)).toBeOnTheScreen();
  });

  test('is not repeated by itself', async () => {
    const { gbif } = await renderGallery();
    gbif.addFault({ type: 'htmlBody' });
    await scrollToFirstPageBottom();
    clearRequestLog(gbif);

    await advanceTime(60_000);

    expect(gbif.requests).toEqual([]);
  });

  test('loads on reconnecting', async () => {
    const services = await renderGallery();
    await changeNetworkStatus(services, { isOnline: false });
    await scrollToFirstPageBottom();

    await changeNetworkStatus(services, { isOnline: true });

    expect(screen.getByText(SECOND_PAGE_HEADING)).toBeOnTheScreen();
  });

  test('does not cause the loaded pages to be downloaded again', async () => {
    const { gbif } = await renderGallery();
    const firstPageUrls = listRequests(gbif, isGalleryUrl).map(({ url }) => url.href);
    gbif.addFault({ type: 'htmlBody' }, { count: 1 });
    await scrollToFirstPageBottom();
    clearRequestLog(gbif);

    await openTab('about');
    await openTab('gallery');

    expect(listRequests(gbif, (url) => firstPageUrls.includes(url.href))).toEqual([]);
  });
});

describe('pull to refresh', () => {
  test('requests the first page only', async () => {
    const { gbif } = await renderGallery();
    const firstPageRequestCount = listRequests(gbif, isGalleryUrl).length;
    await scrollToFirstPageBottom();
    await scrollToRow('gallery-list', 0);
    clearRequestLog(gbif);

    await pullToRefresh('gallery-list');

    expect(listRequests(gbif, isGalleryUrl)).toHaveLength(firstPageRequestCount);
  });

  test('shows new photos while a next page is still loading', async () => {
    const { gbif } = await renderGallery();
    gbif.addFault({ type: 'delay', delayMs: 2_000 }, { count: 1 });
    await scrollToFirstPageBottom();
    await scrollToRow('gallery-list', 0);
    gbif.setData({ occurrences: [buildPhotoRecord('2027-01-09')] });

    await pullToRefresh('gallery-list');
    await advanceTime(2_000);

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('keeps every loaded page when it fails', async () => {
    const { gbif } = await renderGallery();
    await scrollToFirstPageBottom();
    gbif.addFault({ type: 'networkFailure' });

    await pullToRefresh('gallery-list');

    expect(screen.getByText(SECOND_PAGE_HEADING)).toBeOnTheScreen();
  });
});
