import path from 'node:path';

import { hexbin } from 'd3-hexbin';
import sharp from 'sharp';

import { getPhotoFileName } from '../../test/fakeGbif/samplePhotos';
import type { Renderers, TileRequest } from '../../test/fakeGbif/types';

/** GBIF's `classic` color classes, highest first. A circle's radius is relative to its bin's. */
const DENSITY_CLASSES = [
  { minCount: 100_001, color: '#C2002D', circleScale: 0.9 },
  { minCount: 10_001, color: '#D60A00', circleScale: 0.9 },
  { minCount: 1_001, color: '#FF6600', circleScale: 0.85 },
  { minCount: 101, color: '#FF9900', circleScale: 0.75 },
  { minCount: 11, color: '#FFCC00', circleScale: 0.6 },
  { minCount: 1, color: '#FFFF00', circleScale: 0.4 },
];

/** Draws circles for `scaled.circles` and hexagons for every other style. */
function drawTile({ points, sizePixels, style, binsPerTile }: TileRequest): string {
  // Bins continue across tiles only when a tile holds whole columns and an even number of rows.
  // The lattice is regular, and is stretched vertically to fit that many rows.
  const columnCount = Math.max(1, Math.round(binsPerTile));
  const binRadius = sizePixels / columnCount / Math.sqrt(3);
  const rowCount = 2 * Math.round(columnCount / Math.sqrt(3));
  const latticeHeight = rowCount * binRadius * 1.5;

  const lattice = hexbin().radius(binRadius);
  const shapes = lattice(points.map(([x, y]) => [x * sizePixels, y * latticeHeight])).map((bin) => {
    const { color, circleScale = 0 } =
      DENSITY_CLASSES.find(({ minCount }) => bin.length >= minCount) ?? {};
    return style === 'scaled.circles'
      ? `<circle cx="${bin.x}" cy="${bin.y}" r="${binRadius * circleScale}" fill="${color}" fill-opacity=".75"/>`
      : `<path d="M${bin.x},${bin.y}${lattice.hexagon()}" fill="${color}" stroke="${color}" stroke-width=".5"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="0 0 ${sizePixels} ${latticeHeight}" preserveAspectRatio="none">${shapes.join('')}</svg>`;
}

export function createRenderers(photoDirectory: string): Renderers {
  return {
    async renderImage({ media: { identifier = '' }, width, height, isFitIn }) {
      const image = sharp(path.join(photoDirectory, getPhotoFileName(identifier)))
        .resize({ width, height, fit: isFitIn ? 'inside' : 'cover', withoutEnlargement: isFitIn })
        .jpeg({ quality: 85 });
      return new Uint8Array(await image.toBuffer());
    },
    async renderTile(request) {
      const image = sharp(Buffer.from(drawTile(request))).png();
      return new Uint8Array(await image.toBuffer());
    },
  };
}
