import sharp from 'sharp';

export const SCREENS_PER_SHEET = 10;
const SHEET_COLUMN_COUNT = 5;
const GAP = 20;
const CAPTION_HEIGHT = 28;
const CORNER_RADIUS = 36;

interface Size {
  width: number;
  height: number;
}

function drawSvg({ width, height }: Size, content: string): Buffer {
  const size = `width="${width}" height="${height}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`);
}

/** Arranges equally sized images in rows, with a gap between and around them. */
function composeGrid(images: Buffer[], cellSize: Size, columnCount: number, background: string) {
  const [columnWidth, rowHeight] = [cellSize.width + GAP, cellSize.height + GAP];
  const width = GAP + columnWidth * Math.min(columnCount, images.length);
  const height = GAP + rowHeight * Math.ceil(images.length / columnCount);
  return sharp({ create: { width, height, channels: 4, background } }).composite(
    images.map((input, index) => ({
      input,
      left: GAP + columnWidth * (index % columnCount),
      top: GAP + rowHeight * Math.floor(index / columnCount),
    })),
  );
}

/** Returns a PNG of the screenshots at `screenSize`, each below its scene's name. */
export async function composeContactSheet(
  screenshots: { sceneName: string; image: Buffer }[],
  screenSize: Size,
) {
  const cellSize = { ...screenSize, height: screenSize.height + CAPTION_HEIGHT };
  const cells = screenshots.map(async ({ sceneName, image }) => {
    const caption = `<text y="18" font-family="sans-serif" font-size="17">${sceneName}</text>`;
    const input = await sharp(image).resize(screenSize).toBuffer();
    return sharp(drawSvg(cellSize, caption))
      .composite([{ input, left: 0, top: CAPTION_HEIGHT }])
      .png()
      .toBuffer();
  });
  return composeGrid(await Promise.all(cells), cellSize, SHEET_COLUMN_COUNT, '#B8BEC8')
    .png()
    .toBuffer();
}

/** Returns a WebP of the images in one row, with rounded corners on a transparent ground. */
export async function composeStrip(images: Buffer[], screenSize: Size) {
  const shape = `width="100%" height="100%" rx="${CORNER_RADIUS}"`;
  const outline = drawSvg(
    screenSize,
    `<rect ${shape} fill="none" stroke="#9CA3AF" stroke-width="3"/>`,
  );
  const mask = drawSvg(screenSize, `<rect ${shape}/>`);
  const cells = images.map((image) =>
    sharp(image)
      .resize(screenSize)
      .composite([{ input: outline }, { input: mask, blend: 'dest-in' }])
      .png()
      .toBuffer(),
  );
  return composeGrid(await Promise.all(cells), screenSize, images.length, '#00000000')
    .webp({ quality: 90 })
    .toBuffer();
}
