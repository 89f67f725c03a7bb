import { clamp, range } from 'es-toolkit';
import { getWorldSizePoints, projectCoordinates } from '~/lib/map/mercator';

import type { ScreenProjection } from './screenProjection';

const BACKDROP_TONES = {
  light: { land: '#EFEEE7', park: '#D3E6CB', water: '#B5D9EC', street: '#FFFFFF' },
  dark: { land: '#1B2330', park: '#183028', water: '#12324A', street: '#2B3648' },
  satellite: { land: '#55603F', park: '#2C4529', water: '#1F4450', street: '#8D8C73' },
};
type BackdropTone = keyof typeof BACKDROP_TONES;

/** Keeps the streets from running parallel to the screen's edges. */
const GRID_ROTATION_RADIANS = 0.2;
/** Level n has cells of 2^-n world widths: about 150 m at level 18. */
const STREET_LEVELS = [18, 16, 14, 12, 10, 8, 6];
const PARK_LEVELS = [15, 12, 9, 6, 4];
const RIVER_LEVELS = [13, 9, 5, 2];

/** One level's cell size in pixels, and the cell indexes and pixel origin of the drawn area. */
interface Grid {
  level: number;
  cellSize: number;
  columns: number[];
  rows: number[];
  originX: number;
  originY: number;
}

/** Returns a repeatable pseudorandom number in [0, 1). */
function hashCell(column: number, row: number, seed: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + seed * 37.719) * 43_758.5453;
  return value - Math.floor(value);
}

function drawParks(context: CanvasRenderingContext2D, grid: Grid) {
  for (const column of grid.columns) {
    for (const row of grid.rows) {
      if (hashCell(column, row, grid.level) > 0.3) continue;
      const [left = 0, top = 0, width = 0, height = 0] = [1, 2, 3, 4].map(
        (seed) => (Math.floor(hashCell(column, row, seed) * 4) / 8) * grid.cellSize,
      );
      context.roundRect(
        column * grid.cellSize + left - grid.originX,
        row * grid.cellSize + top - grid.originY,
        width + grid.cellSize / 4,
        height + grid.cellSize / 4,
        grid.cellSize / 12,
      );
    }
  }
  context.fill();
}

function drawRivers(context: CanvasRenderingContext2D, grid: Grid) {
  for (const row of grid.rows) {
    const phase = hashCell(0, row, grid.level) * 2 * Math.PI;
    const positions = grid.columns.flatMap((column) => range(100).map((i) => column + i / 100));
    positions.forEach((position, index) => {
      const meander = 0.25 * Math.sin(position * 4 + phase) + 0.04 * Math.sin(position * 17);
      context[index === 0 ? 'moveTo' : 'lineTo'](
        position * grid.cellSize - grid.originX,
        (row + 0.5 + meander) * grid.cellSize - grid.originY,
      );
    });
  }
  context.lineWidth = grid.cellSize / 70;
  context.stroke();
}

function drawStreets(context: CanvasRenderingContext2D, grid: Grid) {
  for (const column of grid.columns) {
    for (const row of grid.rows) {
      const x = column * grid.cellSize - grid.originX;
      const y = row * grid.cellSize - grid.originY;
      context.moveTo(x + (hashCell(column, row, 5) < 0.75 ? grid.cellSize : 0), y);
      context.lineTo(x, y);
      if (hashCell(column, row, 6) < 0.75) context.lineTo(x, y + grid.cellSize);
    }
  }
  context.lineWidth = Math.min(Math.sqrt(grid.cellSize) / 3.5, 6);
  context.stroke();
}

/** Draws invented parks, rivers and streets that are fixed to the world, so motion is visible. */
export function drawBackdrop(
  canvas: HTMLCanvasElement,
  { camera, size }: ScreenProjection,
  tone: BackdropTone,
) {
  const context = canvas.getContext('2d');
  if (!context) return;
  const colors = BACKDROP_TONES[tone];
  const worldSize = getWorldSizePoints(camera.zoom);
  const { x, y } = projectCoordinates(camera.center);
  const [cosine, sine] = [Math.cos(GRID_ROTATION_RADIANS), Math.sin(GRID_ROTATION_RADIANS)];
  const originX = (x * cosine + y * sine) * worldSize;
  const originY = (y * cosine - x * sine) * worldSize;
  const drawRadius = Math.hypot(size.width / 2, canvas.clientHeight - size.height / 2);

  // Assigning a size resets the context.
  canvas.width = canvas.clientWidth * devicePixelRatio;
  canvas.height = canvas.clientHeight * devicePixelRatio;
  context.fillStyle = colors.land;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(devicePixelRatio, devicePixelRatio);
  context.translate(size.width / 2, size.height / 2);
  context.rotate(GRID_ROTATION_RADIANS);
  context.lineCap = context.lineJoin = 'round';

  // A level fades in above minCellSize and out below maxCellSize.
  const layers = [
    { levels: PARK_LEVELS, color: colors.park, draw: drawParks, cellSizes: [30, 1_200] },
    { levels: STREET_LEVELS, color: colors.street, draw: drawStreets, cellSizes: [10, 16_000] },
    { levels: RIVER_LEVELS, color: colors.water, draw: drawRivers, cellSizes: [150, 6_000] },
  ] as const;
  for (const { levels, color, draw, cellSizes } of layers) {
    const [minCellSize, maxCellSize] = cellSizes;
    for (const level of levels) {
      const cellSize = worldSize / 2 ** level;
      const opacity = clamp(Math.min(cellSize / minCellSize, maxCellSize / cellSize) - 1, 0, 1);
      if (opacity === 0) continue;
      const listCells = (origin: number) =>
        range(Math.floor((origin - drawRadius) / cellSize), (origin + drawRadius) / cellSize);
      context.globalAlpha = opacity;
      context.fillStyle = context.strokeStyle = color;
      context.beginPath();
      const [columns, rows] = [listCells(originX), listCells(originY)];
      draw(context, { level, cellSize, columns, rows, originX, originY });
    }
  }
}
