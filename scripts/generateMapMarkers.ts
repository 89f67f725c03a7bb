/**
 * Writes the marker images of assets/map/ and the preview's sprite.
 * Run with `npx tsx scripts/generateMapMarkers.ts`.
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import sharp from 'sharp';

import { CLUSTER_COUNT_STEPS, MARKER_SIZE_POINTS, type MarkerIcon } from '~/lib/map/markers';
import palettes from '~/theme/palettes.json';

interface MarkerLabel {
  text: string;
  fontName: string;
  fontPath: string;
  fontSize: number;
}

interface MarkerDesign {
  icon: MarkerIcon;
  shapes: string;
  label?: MarkerLabel;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/map');
const SPRITE_PATH = path.join(__dirname, '../dev/map/markerSprite.png');
const PIXEL_RATIOS = [1, 2, 3];
const ACCENT_COLOR = palettes.light.accent;

function createGlyphLabel(glyphName: keyof typeof glyphMap, fontSize = 18): MarkerLabel {
  return {
    text: String.fromCodePoint(glyphMap[glyphName]),
    fontName: 'Material Design Icons',
    fontPath:
      require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
    fontSize,
  };
}

function createCountLabel(count: number): MarkerLabel {
  return {
    text: count < 10 ? `${count}` : `${count}+`,
    fontName: 'Inter Semi-Bold',
    fontPath: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    fontSize: count < 10 ? 15 : count < 100 ? 13 : 12,
  };
}

function drawDisc(color: string, radius: number): string {
  return `<circle r="${radius}" cy="0.75" opacity="0.35" filter="url(#shadow)"/>
    <circle r="${radius}" fill="white"/><circle r="${radius - 2}" fill="${color}"/>`;
}

const HALO = `<circle r="20" fill="${palettes.dark.accent}" opacity="0.3"/>`;

const DESIGNS: MarkerDesign[] = [
  {
    icon: 'device-position',
    shapes: `${HALO}${drawDisc('white', 10)}<circle r="7" fill="${ACCENT_COLOR}"/>`,
  },
  {
    icon: 'manual-center',
    shapes: HALO + drawDisc(palettes.light.foreground, 13),
    label: createGlyphLabel('map-marker', 16),
  },
  { icon: 'pin-animals', shapes: drawDisc('#1D4ED8', 16), label: createGlyphLabel('paw') },
  { icon: 'pin-plants', shapes: drawDisc('#15803D', 16), label: createGlyphLabel('leaf') },
  { icon: 'pin-fungi', shapes: drawDisc('#B45309', 16), label: createGlyphLabel('mushroom') },
  { icon: 'pin-all', shapes: drawDisc('#5B6472', 16), label: createGlyphLabel('bacteria') },
  ...CLUSTER_COUNT_STEPS.map((count): MarkerDesign => ({
    icon: `cluster-${count}`,
    shapes: drawDisc(ACCENT_COLOR, count < 10 ? 16 : count < 100 ? 18 : 20),
    label: createCountLabel(count),
  })),
];

function renderLabel(label: MarkerLabel, pixelRatio: number): Promise<Buffer> {
  const text = {
    text: `<span foreground="white">${label.text}</span>`,
    font: `${label.fontName} ${label.fontSize}`,
    fontfile: label.fontPath,
    dpi: 72 * pixelRatio,
    rgba: true,
  };
  return sharp({ text }).png().toBuffer();
}

async function writeMarker({ icon, shapes, label }: MarkerDesign, pixelRatio: number) {
  const size = MARKER_SIZE_POINTS;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size * pixelRatio}"
      height="${size * pixelRatio}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    <filter id="shadow"><feGaussianBlur stdDeviation="1"/></filter>${shapes}</svg>`;
  const suffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;
  await sharp(Buffer.from(svg))
    .composite(label ? [{ input: await renderLabel(label, pixelRatio) }] : [])
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${icon}${suffix}.png`));
}

/** Joins the 3x images from left to right, sorted by icon name. */
async function writeSprite() {
  const icons = DESIGNS.map(({ icon }) => icon).sort();
  const imagePaths = icons.map((icon) => path.join(OUTPUT_DIRECTORY, `${icon}@3x.png`));
  await sharp(imagePaths, { join: { across: icons.length } }).toFile(SPRITE_PATH);
}

async function writeMarkers() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const design of DESIGNS) {
    for (const pixelRatio of PIXEL_RATIOS) await writeMarker(design, pixelRatio);
  }
  await writeSprite();
}

void writeMarkers();
