import type { Coordinates } from '~/lib/coordinates';
import type { Group } from '~/lib/searchQuery';

/** Markers are bundled images, so a cluster of 10 or more shows the step below its count: "20+". */
export const CLUSTER_COUNT_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 30, 50, 100, 200] as const;

export type MarkerIcon =
  | 'device-position'
  | 'manual-center'
  | `pin-${Group}`
  | `cluster-${(typeof CLUSTER_COUNT_STEPS)[number]}`;

/** The side of every marker image, transparent margin included: the minimum touch target. */
export const MARKER_SIZE_POINTS = 44;

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  icon: MarkerIcon;
  opacity: number;
  zIndex: number;
  accessibilityLabel: string;
}
