import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const MARKER_DIRECTORY = path.join(__dirname, '../../assets/map');
const SPRITE_PATH = path.join(__dirname, '../../dev/map/markerSprite.png');

const iconNames = readdirSync(MARKER_DIRECTORY)
  .filter((fileName) => !fileName.includes('@'))
  .map((fileName) => path.basename(fileName, '.png'))
  .sort();

async function readPixels(image: sharp.Sharp): Promise<number[]> {
  return [...(await image.flatten({ background: 'white' }).raw().toBuffer())];
}

// The preview finds an icon by its index, so a renamed icon needs a new sprite.
test.each(iconNames)('the preview sprite holds %s at its sorted index', async (iconName) => {
  const { height: side } = await sharp(SPRITE_PATH).metadata();
  const cell = { left: iconNames.indexOf(iconName) * side, top: 0, width: side, height: side };

  const cellPixels = await readPixels(sharp(SPRITE_PATH).extract(cell));

  const iconPixels = await readPixels(sharp(path.join(MARKER_DIRECTORY, `${iconName}@3x.png`)));
  const differences = cellPixels.map((value, index) => Math.abs(value - iconPixels[index]));
  // Compositing rounds translucent pixels.
  expect(differences.every((difference) => difference <= 2)).toBe(true);
});
