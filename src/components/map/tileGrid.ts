import { SHEET_BODY_HEIGHT, SHEET_HEADER_HEIGHT, type MapLayout } from '~/hooks/map/useMapLayout';
import { MAX_CONTENT_WIDTH } from '~/hooks/useContentWidth';

const PAGE_MARGIN = 16;
export const TILE_GAP = 8;
/** A larger tile with two lines of name would not fit the collapsed sheet. */
const MAX_TILE_SIZE = 88;
/** A name of 12 letters would break inside the word below a smaller tile. */
const MIN_TILE_SIZE = 76;
const SPECIES_TOOLBAR_HEIGHT = 56;
const SPECIES_ROW_HEIGHT = 80;

/** Lays out one tile for each row on the first screen of the Species tab. */
export function computeTileGrid({ contentHeight, mapSize }: MapLayout) {
  const tileCount = Math.ceil((contentHeight - SPECIES_TOOLBAR_HEIGHT) / SPECIES_ROW_HEIGHT);
  const gridWidth = Math.min(mapSize.width, MAX_CONTENT_WIDTH) - 2 * PAGE_MARGIN + TILE_GAP;
  const columnCount = Math.min(
    Math.ceil(gridWidth / (MAX_TILE_SIZE + TILE_GAP)),
    Math.floor(gridWidth / (MIN_TILE_SIZE + TILE_GAP)),
  );
  const tileSize = Math.floor(gridWidth / columnCount) - TILE_GAP;
  // Two rows at least, so that the sheet always has a second height to expand to.
  const rowCount = Math.max(2, Math.ceil(tileCount / columnCount));
  const sheetHeight = SHEET_HEADER_HEIGHT + rowCount * SHEET_BODY_HEIGHT;
  return { tileCount, columnCount, tileSize, sheetHeight };
}
