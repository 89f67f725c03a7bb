import type { LocationState } from './locationStore';

import { roundCoordinates } from '~/lib/coordinates';
import type { SearchQuery } from '~/lib/searchQuery';
import type { Settings } from '~/lib/settings';

type SearchSettings = Pick<Settings, 'manualSearchCenter' | 'radiusMeters' | 'group' | 'filters'>;
type Position = Pick<LocationState, 'permission' | 'fix' | 'lastPosition'>;

/** Returns null while there is no position that the app may use. */
export function buildSearchQuery(settings: SearchSettings, position: Position): SearchQuery | null {
  const { manualSearchCenter, radiusMeters, group, filters } = settings;
  const { permission, fix, lastPosition } = position;
  const center = manualSearchCenter ?? (permission === 'granted' ? (fix ?? lastPosition) : null);
  return center && { searchCenter: roundCoordinates(center), radiusMeters, group, filters };
}
