import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

import { RADIUS_STEPS_METERS } from '~/lib/searchQuery';

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressControl(name: string | RegExp, role = 'button') {
  return pressElement(screen.getByRole(role, { name }));
}

export function openTab(tab: 'map' | 'species' | 'gallery' | 'datasets' | 'about') {
  return pressElement(screen.getByTestId(`tab-${tab}`));
}

export function selectGroup(label: string) {
  return pressControl(label, 'radio');
}

export async function selectRadius(radiusMeters: number) {
  await pressControl(/^Search radius/);
  const slider = screen.getByTestId('stepped-slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', RADIUS_STEPS_METERS.indexOf(radiusMeters));
  await pressControl('Done');
}

/** Returns the accessibility labels of the mounted list items, such as 'species-item'. */
export function getItemLabels(testId: string): string[] {
  return screen.queryAllByTestId(testId).map((item) => item.props.accessibilityLabel);
}
