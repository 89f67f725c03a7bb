import { mapKeys } from 'es-toolkit';
import { useColorScheme, vars } from 'nativewind';

import palettes from './palettes.json';

function createTheme(scheme: keyof typeof palettes) {
  const colors = palettes[scheme];
  return {
    isDark: scheme === 'dark',
    colors,
    /** The style that gives Tailwind's color classes their values. */
    variables: vars(mapKeys(colors, (_color, colorName) => `--color-${colorName}`)),
  };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

/** Returns the active palette, for props that take a color instead of a class name. */
export function useTheme() {
  return THEMES[useColorScheme().colorScheme === 'dark' ? 'dark' : 'light'];
}
