import palettes from '~/theme/palettes.json';

const MIN_TEXT_CONTRAST = 4.5;
const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'fill'];

/** Each text color, with the backgrounds that the components put it on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: [...NEUTRAL_BACKGROUNDS, 'cream', 'accent-soft'],
  muted: [...NEUTRAL_BACKGROUNDS, 'cream'],
  accent: [...NEUTRAL_BACKGROUNDS, 'cream', 'accent-soft'],
  'on-accent': ['accent'],
  warning: [...NEUTRAL_BACKGROUNDS, 'warning-soft'],
  danger: [...NEUTRAL_BACKGROUNDS, 'danger-soft'],
  success: ['success-soft'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Relative luminance of a #RRGGBB color, as WCAG 2.1 defines it. */
function computeLuminance(color: string): number {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computeContrast returns 4.54 for #767676 on white', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('%s text on %s has a contrast of 4.5:1', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
