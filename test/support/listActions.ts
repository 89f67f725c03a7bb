import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** The list viewport and the row height of the layout mock in setup.js. */
const VIEWPORT = { width: 390, height: 540 };
const ROW_HEIGHT = 80;

/** Scrolls a list, such as 'species-list', until the row at `rowIndex` is at its top. */
export async function scrollToRow(listTestId: string, rowIndex: number) {
  const y = rowIndex * ROW_HEIGHT;
  fireEvent.scroll(screen.getByTestId(listTestId), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      layoutMeasurement: VIEWPORT,
      contentSize: { ...VIEWPORT, height: y + VIEWPORT.height },
    },
  });
  await advanceTime();
}

function getRefreshControlProps(listTestId: string) {
  return screen.getByTestId(listTestId).props.refreshControl.props;
}

export async function pullToRefresh(listTestId: string) {
  act(() => getRefreshControlProps(listTestId).onRefresh());
  await advanceTime();
}

export function isListRefreshing(listTestId: string): boolean {
  return getRefreshControlProps(listTestId).refreshing;
}
