import type { Coordinates } from '~/lib/coordinates';
import { clampZoom, type MapCamera, type MapSize } from '~/lib/map/camera';
import { getWorldSizePoints, projectCoordinates, unprojectPoint } from '~/lib/map/mercator';

/** CSS pixels from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** `size` excludes the bottom padding, so the camera's center is at its midpoint. */
export interface ScreenProjection {
  camera: MapCamera;
  size: MapSize;
}

export function projectToScreen(
  { camera, size }: ScreenProjection,
  coordinates: Coordinates,
): ScreenPoint {
  const worldSize = getWorldSizePoints(camera.zoom);
  const center = projectCoordinates(camera.center);
  const point = projectCoordinates(coordinates);
  // The world repeats horizontally; the nearest copy is drawn.
  const offsetX = point.x - center.x - Math.round(point.x - center.x);
  return {
    x: size.width / 2 + offsetX * worldSize,
    y: size.height / 2 + (point.y - center.y) * worldSize,
  };
}

export function unprojectFromScreen(
  { camera, size }: ScreenProjection,
  point: ScreenPoint,
): Coordinates {
  const worldSize = getWorldSizePoints(camera.zoom);
  const center = projectCoordinates(camera.center);
  return unprojectPoint({
    x: center.x + (point.x - size.width / 2) / worldSize,
    y: center.y + (point.y - size.height / 2) / worldSize,
  });
}

/** Returns the camera that is zoomed by `zoomDelta` and shows at `to` what was shown at `from`. */
export function transformCamera(
  projection: ScreenProjection,
  from: ScreenPoint,
  to: ScreenPoint,
  zoomDelta: number,
): MapCamera {
  const { camera, size } = projection;
  const zoom = clampZoom(camera.zoom + zoomDelta);
  const anchorCamera = { center: unprojectFromScreen(projection, from), zoom };
  const center = unprojectFromScreen(
    { camera: anchorCamera, size },
    { x: size.width - to.x, y: size.height - to.y },
  );
  return { center, zoom };
}
