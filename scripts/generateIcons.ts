/** Renders the icons, splash images and logo from assets/mark.svg. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import palettes from '../src/theme/palettes.json';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const CANVAS_SIZE = 1024;

/** Keeps the mark inside the 66 dp safe zone of Android's 108 dp adaptive icon. */
const ADAPTIVE_ICON_SCALE = 0.66;

interface MarkColors {
  leaf: string;
  leafShade: string;
  ring: string;
  sighting: string;
}

interface ImageVariant {
  outputPath: string;
  size?: number;
  /** The top and bottom color of a gradient. The image is transparent without it. */
  background?: [string, string];
  mark?: MarkColors;
  markScale?: number;
}

const TEAL_BACKGROUND: [string, string] = ['#0A9293', '#005A60'];
const MARK_ON_TEAL = {
  leaf: '#FFFAF0',
  leafShade: '#E9DABB',
  ring: '#7FDEDA',
  sighting: '#FFC247',
};
const MARK_ON_DARK = {
  leaf: '#6FE3E0',
  leafShade: '#2BB5B8',
  ring: palettes.light.cream,
  sighting: '#FFC247',
};
const MARK_ON_CREAM = {
  leaf: '#0A9293',
  leafShade: '#00666A',
  ring: palettes.light.accent,
  sighting: '#E08A12',
};

const VARIANTS: ImageVariant[] = [
  { outputPath: 'icons/icon.png', background: TEAL_BACKGROUND, mark: MARK_ON_TEAL },
  { outputPath: 'icons/ios-dark.png', mark: MARK_ON_DARK },
  {
    outputPath: 'icons/ios-tinted.png',
    background: ['#000000', '#000000'],
    mark: { leaf: '#FFFFFF', leafShade: '#CCCCCC', ring: '#999999', sighting: '#FFFFFF' },
  },
  { outputPath: 'icons/android-background.png', background: TEAL_BACKGROUND },
  {
    outputPath: 'icons/android-foreground.png',
    mark: MARK_ON_TEAL,
    markScale: ADAPTIVE_ICON_SCALE,
  },
  {
    outputPath: 'icons/android-monochrome.png',
    mark: { leaf: '#FFFFFF', leafShade: '#FFFFFF', ring: '#FFFFFF', sighting: '#FFFFFF' },
    markScale: ADAPTIVE_ICON_SCALE,
  },
  { outputPath: 'icons/splash-light.png', mark: MARK_ON_CREAM },
  { outputPath: 'icons/splash-dark.png', mark: MARK_ON_DARK },
  { outputPath: 'images/logo.png', size: 192, background: TEAL_BACKGROUND, mark: MARK_ON_TEAL },
];

function drawBackground([topColor, bottomColor]: [string, string]): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}" />
      <stop offset="1" stop-color="${bottomColor}" />
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)" />`;
}

function drawMark(markSvg: string, colors: MarkColors, scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `
    <style>
      .leaf { fill: ${colors.leaf} }
      .leaf-shade { fill: ${colors.leafShade} }
      .ring { stroke: ${colors.ring} }
      .sighting { fill: ${colors.sighting} }
    </style>
    <g transform="translate(${offset} ${offset}) scale(${scale})">${markSvg}</g>`;
}

async function renderVariant(markSvg: string, variant: ImageVariant): Promise<void> {
  const { outputPath, size = CANVAS_SIZE, background, mark, markScale = 1 } = variant;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
      ${background ? drawBackground(background) : ''}
      ${mark ? drawMark(markSvg, mark, markScale) : ''}
    </svg>`;
  const image = sharp(Buffer.from(svg)).resize(size);
  // The App Store rejects a primary icon that has an alpha channel.
  if (background) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, outputPath));
}

async function generateIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  await Promise.all(VARIANTS.map((variant) => renderVariant(markSvg, variant)));
}

void generateIcons();
