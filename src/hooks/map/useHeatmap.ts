import { Platform } from 'react-native';

import { buildDensityTileUrl, MAX_DENSITY_TILE_ZOOM } from '~/gbif/densityTiles';
import { useServices } from '~/hooks/useAppRuntime';
import { useCurrentSearch } from '~/hooks/useCurrentSearch';
import { MIN_PIN_ZOOM } from '~/lib/map/camera';
import type { RecordSelection } from '~/lib/map/pins';
import type { MapTileOverlay } from '~/services/mapView';

/** iOS cannot fade an overlay on a Google map. */
const TILE_STYLE = Platform.OS === 'ios' ? 'circles' : 'hexagons';
const OPACITY = 0.55;

/** Returns null beyond the last zoom level of the tiles, and while the search may not be sent. */
export function useHeatmap(selection: RecordSelection, zoom: number): MapTileOverlay | null {
  const { gbifBaseUrl } = useServices();
  const { canFetch } = useCurrentSearch();
  if (!canFetch || Math.floor(zoom) > MAX_DENSITY_TILE_ZOOM) return null;
  return {
    urlTemplate: buildDensityTileUrl(gbifBaseUrl, selection, TILE_STYLE),
    // Under pins the heatmap recedes, so that their colors stay distinct.
    opacity: zoom < MIN_PIN_ZOOM ? OPACITY : OPACITY / 2,
    maxZoom: MAX_DENSITY_TILE_ZOOM,
  };
}
