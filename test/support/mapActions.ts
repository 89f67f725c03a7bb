import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Circle, Marker, UrlTile } from 'react-native-maps';

import { DEFAULT_LOCATION } from '../fakeGbif';

import { advanceTime, renderApp } from './renderApp';
import { createSmallAreaServices } from './renderTab';

import { convertCameraToRegion } from '~/lib/map/camera';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** The Map tab between the header and the tab bar, and its part above the collapsed sheet. */
const CONTENT_SIZE = { width: 390, height: 596 };
const MAP_SIZE = { width: 390, height: 404 };

// In Jest's default window, 750 pt wide, the default radius would already be at pin zoom.
beforeEach(() => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));

/** Dispatches an event of the focused screen's native map, through react-native-maps. */
export async function dispatchMapEvent(eventName: string, nativeEvent = {}) {
  fireEvent(screen.getByTestId('map-view'), eventName, { nativeEvent });
  await advanceTime();
}

export function layOutMapTab({ height = CONTENT_SIZE.height } = {}) {
  const layout = { ...CONTENT_SIZE, height };
  fireEvent(screen.getByTestId('map-content'), 'layout', { nativeEvent: { layout } });
}

/** Renders the app on its Map tab, lays it out and reports the native map as ready. */
export async function renderMap(services = createSmallAreaServices()) {
  await renderApp(services);
  layOutMapTab();
  await dispatchMapEvent('mapReady');
  return services;
}

export function moveMap(zoom: number, center = DEFAULT_LOCATION, { isGesture = true } = {}) {
  const region = convertCameraToRegion({ center, zoom }, MAP_SIZE);
  return dispatchMapEvent('regionChangeComplete', { region, isGesture });
}

export async function pressMarker(markerId: string) {
  fireEvent.press(screen.getByTestId(`map-marker-${markerId}`), { stopPropagation() {} });
  await advanceTime();
}

/** Returns the props of the pins and clusters. */
export function getRecordMarkers() {
  return screen
    .UNSAFE_queryAllByType(Marker)
    .map(({ props }) => props)
    .filter(({ identifier }) => /^(record|cluster)-/.test(identifier));
}

export function getCircle() {
  return screen.UNSAFE_getByType(Circle).props;
}

export function getTileParameters(): URLSearchParams {
  return new URL(screen.UNSAFE_getByType(UrlTile).props.urlTemplate).searchParams;
}

export function isPinUrl({ searchParams }: URL): boolean {
  return searchParams.has('decimalLatitude');
}
