const palettes = require('./src/theme/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute globs, because the root project and dev/ both load this file.
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/**/*.tsx`],
  presets: [require('nativewind/preset')],
  // 'class' lets the appearance setting override the system's color scheme.
  darkMode: 'class',
  theme: {
    // Each weight is a separate bundled font, so `font-*` selects a family and never a weight.
    fontWeight: {},
    fontSize: {
      display: ['34px', '40px'],
      title: ['28px', '34px'],
      heading: ['20px', '26px'],
      body: ['16px', '24px'],
      secondary: ['14px', '20px'],
      caption: ['12px', '16px'],
    },
    extend: {
      // In `extend`, because NativeWind's native preset extends `serif` with the system's font.
      fontFamily: {
        regular: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        serif: 'SourceSerif4_600SemiBold',
        'serif-italic': 'SourceSerif4_400Regular_Italic',
      },
      // AppShell sets these variables from the active palette.
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((colorName) => [colorName, `var(--color-${colorName})`]),
      ),
      borderWidth: { hairline: '1px' },
    },
  },
};
