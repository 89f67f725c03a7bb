import { screen } from '@testing-library/react-native';

import { buildOccurrence } from '../fakeGbif';
import { getRecordMarkers, moveMap, pressMarker, renderMap } from '../support/mapActions';
import { createTestServices } from '../support/renderApp';
import { offsetNorth } from '../support/smallArea';
import { pressControl } from '../support/userActions';

const BANNER_TEXT = 'Zoom in to see individual records';

test('check 7: the banner shows below zoom 15, and a pin at zoom 15 opens its record', async () => {
  const occurrences = [-300, 300].map((meters) => buildOccurrence(offsetNorth(meters)));
  const { actionLog } = await renderMap(createTestServices({ data: { occurrences } }));

  await moveMap(14.9);
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(getRecordMarkers()).toHaveLength(0);

  await moveMap(15);
  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  expect(getRecordMarkers()).toHaveLength(2);

  const expectedKey = occurrences[1].key;
  await pressMarker(`record-${expectedKey}`);
  await pressControl('View source record', 'link');
  expect(actionLog.openedUrls).toEqual([`https://www.gbif.org/occurrence/${expectedKey}`]);
});
