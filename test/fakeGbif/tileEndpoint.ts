import { getInteger, getValues, HttpError, rejectUnknownParameters } from './http';
import { filterOccurrences } from './occurrenceFilters';
import type { Endpoint } from './router';

import type { Coordinates } from '~/lib/coordinates';

const MAX_ZOOM = 16;
const BASE_SIZE_PIXELS = 512;
const TILE_EXTENT = 4096;
const TILE_PARAMETERS = [
  ...['taxonKey', 'datasetKey', 'checklistKey', 'year', 'basisOfRecord'],
  ...['srs', 'style', 'bin', 'hexPerTile', 'squareSize'],
];

/** Returns the Web Mercator position in tile widths from the world's top left corner. */
function projectToTileGrid({ latitude, longitude }: Coordinates, zoom: number) {
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return {
    x: (longitude / 360 + 0.5) * 2 ** zoom,
    y: (0.5 - mercatorY / (2 * Math.PI)) * 2 ** zoom,
  };
}

function getBinsPerTile(url: URL): number {
  return url.searchParams.get('bin') === 'hex'
    ? getInteger(url, 'hexPerTile', 51)
    : TILE_EXTENT / getInteger(url, 'squareSize', 16);
}

export const getDensityTile: Endpoint = async ({ url, pathParameters, index, renderers }) => {
  rejectUnknownParameters(url, TILE_PARAMETERS);
  const zoom = Number(pathParameters.zoom);
  if (zoom > MAX_ZOOM) throw new HttpError(400, `z must be at most ${MAX_ZOOM}, received ${zoom}`);
  const keys = [...getValues(url, 'taxonKey'), ...getValues(url, 'datasetKey')];
  if (keys.length > 1) {
    throw new HttpError(400, `A tile accepts one taxonKey or datasetKey, received ${keys.join()}`);
  }

  const binsPerTile = getBinsPerTile(url);
  // A bin that overlaps the edge also counts records of the neighboring tile.
  const margin = 2 / binsPerTile;
  const points = filterOccurrences(index, url)
    .filter(({ isPresent, occurrence }) => isPresent && !occurrence.hasGeospatialIssue)
    .map(({ occurrence }) => projectToTileGrid(occurrence, zoom))
    .map(({ x, y }): [number, number] => [
      x - Number(pathParameters.x),
      y - Number(pathParameters.y),
    ])
    .filter((point) => point.every((position) => position >= -margin && position <= 1 + margin));
  if (points.length === 0) return new Response(null, { status: 204 });

  const scale = pathParameters.scale === 'H' ? 0.5 : Number(pathParameters.scale);
  const bytes = await renderers.renderTile({
    points,
    sizePixels: BASE_SIZE_PIXELS * scale,
    style: url.searchParams.get('style') ?? 'classic.point',
    binsPerTile,
  });
  return new Response(bytes, { headers: { 'Content-Type': 'image/png' } });
};
