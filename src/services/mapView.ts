import type { Coordinates } from '~/lib/coordinates';
import type { MapCamera, MapRegion } from '~/lib/map/camera';
import type { MapMarker } from '~/lib/map/markers';

export type MapType = 'standard' | 'satellite';

export interface MapCircle {
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapTileOverlay {
  /** A URL with the placeholders {z}, {x} and {y}. */
  urlTemplate: string;
  opacity: number;
  /** The highest zoom level that the server provides. Beyond it, the overlay is not drawn. */
  maxZoom: number;
}

/** A map view fills its parent, draws these values and reports events. It holds no map logic. */
export interface MapViewProps {
  /** The first value positions the map. Each new object, even an equal one, animates to it. */
  camera: MapCamera;
  /** The covered height in points. The camera, the region and the logo exclude that strip. */
  bottomPadding: number;
  mapType: MapType;
  isDark: boolean;
  circle: MapCircle | null;
  tileOverlay: MapTileOverlay | null;
  markers: MapMarker[];
  accessibilityLabel: string;
  /** Called when the camera comes to rest. `isGesture` is true when the user moved it. */
  onRegionChange(region: MapRegion, isGesture: boolean): void;
  onMarkerPress?(markerId: string): void;
  /** Called for a press outside every marker. */
  onPress?(coordinates: Coordinates): void;
  onLongPress?(coordinates: Coordinates): void;
}
