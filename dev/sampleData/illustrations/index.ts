import { createRandom } from '../random';
import type { SampleSpecies } from '../species';

import { drawScenery, SCENE_HEIGHT, SCENE_WIDTH } from './drawScenery';
import { drawSubject } from './drawSubject';
import { SUBJECTS } from './subjects';

const PIXELS_PER_UNIT = 5;

/** Returns a 4:3 SVG document whose subject survives a square crop. */
export function drawIllustration({ taxon, habitat }: SampleSpecies, variantIndex: number): string {
  const subject = SUBJECTS[taxon.canonicalName];
  if (!subject) throw new Error(`SUBJECTS has no entry for ${taxon.canonicalName}`);

  const random = createRandom(taxon.speciesKey + variantIndex);
  const scale = random.drawFloat(0.95, 1.1);
  const horizontalScale = variantIndex % 2 === 0 ? scale : -scale;
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
    width="${SCENE_WIDTH * PIXELS_PER_UNIT}" height="${SCENE_HEIGHT * PIXELS_PER_UNIT}" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    ${drawScenery(habitat, variantIndex, random)}
    <g transform="translate(120 92) scale(${horizontalScale} ${scale}) translate(-64 -64)">${drawSubject(subject)}</g>
  </svg>`;
}
