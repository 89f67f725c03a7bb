import { range } from 'es-toolkit';
import { getWorldSizePoints, projectCoordinates } from '~/lib/map/mercator';
import type { MapTileOverlay } from '~/services/mapView';

import type { ScreenProjection } from './screenProjection';

interface TileLayerProps {
  overlay: MapTileOverlay;
  projection: ScreenProjection;
}

export function TileLayer({ overlay, projection: { camera, size } }: TileLayerProps) {
  const tileZoom = Math.floor(camera.zoom);
  if (tileZoom > overlay.maxZoom) return null;

  const tileCount = 2 ** tileZoom;
  const worldSize = getWorldSizePoints(camera.zoom);
  const tileSize = worldSize / tileCount;
  const center = projectCoordinates(camera.center);
  const left = center.x * worldSize - size.width / 2;
  const top = center.y * worldSize - size.height / 2;
  const columns = range(Math.floor(left / tileSize), (left + size.width) / tileSize);
  const rows = range(Math.floor(top / tileSize), (top + size.height) / tileSize + 0.1).filter(
    (row) => row >= 0 && row < tileCount,
  );

  return (
    <div style={{ opacity: overlay.opacity, pointerEvents: 'none' }}>
      {rows.flatMap((row) =>
        columns.map((column) => {
          const url = overlay.urlTemplate
            .replace('{z}', `${tileZoom}`)
            .replace('{x}', `${(column + tileCount) % tileCount}`)
            .replace('{y}', `${row}`);
          // Edges are rounded, because fractional ones leave seams between tiles.
          const x = Math.round(column * tileSize - left);
          const y = Math.round(row * tileSize - top);
          return (
            <div
              key={`${column}:${url}`}
              style={{
                position: 'absolute',
                left: x,
                top: y,
                width: Math.round((column + 1) * tileSize - left) - x,
                height: Math.round((row + 1) * tileSize - top) - y,
                // Unlike an <img>, a background shows no error icon for an empty tile.
                background: `url("${url}") 0 0 / 100% 100%`,
              }}
            />
          );
        }),
      )}
    </div>
  );
}
