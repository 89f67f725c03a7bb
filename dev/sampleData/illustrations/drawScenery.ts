import { range } from 'es-toolkit';

import type { Random } from '../random';
import type { Habitat } from '../species';

export const SCENE_WIDTH = 240;
export const SCENE_HEIGHT = 180;

/** Day, sunrise, haze and evening. */
const PALETTES = [
  { sky: '#A9D6EA', horizon: '#EEF7EC', far: '#B4D6BE', near: '#9CC795', ground: '#7FB377' },
  { sky: '#F7C9A3', horizon: '#FDF1D6', far: '#E2D3A2', near: '#C5C788', ground: '#A3B46E' },
  { sky: '#BFE0D6', horizon: '#F5F6DF', far: '#B9D7BE', near: '#9BC5A8', ground: '#7DB193' },
  { sky: '#C5C3E8', horizon: '#FBE6DC', far: '#C3C6D6', near: '#A5BDB2', ground: '#88AA93' },
] as const;
type Palette = (typeof PALETTES)[number];

function drawHill(y: number, color: string, random: Random): string {
  const drawY = () => y + random.drawInteger(-12, 12);
  return `<path d="M0 ${drawY()}Q60 ${drawY() - 10} 120 ${y}T240 ${drawY()}V180H0Z" fill="${color}"/>`;
}

function drawTrees(habitat: Habitat, { near }: Palette, random: Random): string {
  const treeCount = { woodland: 12, garden: 5, river: 3, meadow: 0 }[habitat];
  const trees = range(treeCount).map(() => {
    const x = random.drawInteger(0, SCENE_WIDTH);
    const height = random.drawInteger(14, habitat === 'woodland' ? 40 : 22);
    const width = habitat === 'woodland' ? height * 0.36 : height * 0.8;
    return `<ellipse cx="${x}" cy="${126 - height * 0.7}" rx="${width}" ry="${height}"/>`;
  });
  return `<g fill="${near}" fill-opacity=".55">${trees.join('')}</g>`;
}

function drawGrass(random: Random): string {
  const blades = range(46).map(() => {
    const x = random.drawInteger(0, SCENE_WIDTH);
    const height = random.drawInteger(8, 28);
    const lean = random.drawInteger(-8, 8);
    return `M${x} 181q0 ${-height * 0.6} ${lean} ${-height}q${2 - lean} ${height * 0.5} ${2.6 - lean} ${height}z`;
  });
  return `<path d="${blades.join('')}" fill="#3F7A4C" fill-opacity=".4"/>`;
}

const WATER = `
  <path d="M0 134Q120 126 240 136V180H0Z" fill="#9FCFDD"/>
  <path d="M18 146h34M170 150h44M70 166h52M150 171h26" stroke="#FFF" stroke-opacity=".55" stroke-width="1.4" stroke-linecap="round"/>`;

export function drawScenery(habitat: Habitat, variantIndex: number, random: Random): string {
  const palette = PALETTES[variantIndex] ?? PALETTES[0];
  const sunX = random.drawItem([42, 198]);
  return `
    <linearGradient id="sky" x2="0" y2=".65">
      <stop stop-color="${palette.sky}"/><stop offset="1" stop-color="${palette.horizon}"/>
    </linearGradient>
    <rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="url(#sky)"/>
    <g fill="#FFFDF2" transform="translate(${sunX} ${random.drawInteger(28, 52)})">
      <circle r="26" fill-opacity=".22"/><circle r="14" fill-opacity=".75"/>
    </g>
    ${drawHill(108, palette.far, random)}
    ${drawTrees(habitat, palette, random)}
    ${drawHill(126, palette.near, random)}
    ${habitat === 'river' ? WATER : drawHill(144, palette.ground, random)}
    ${drawGrass(random)}`;
}
