import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Tone } from './AppText';

import { useTheme } from '~/theme/theme';

/** Organisms use MaterialCommunityIcons; every other name is an Ionicons glyph. */
const ORGANISM_GLYPHS = {
  all: 'sprout',
  animals: 'paw',
  plants: 'leaf',
  fungi: 'mushroom',
  birds: 'bird',
  mammals: 'rabbit',
  insects: 'butterfly',
  arachnids: 'spider',
  reptiles: 'turtle',
  amphibians: 'waves',
  molluscs: 'snail',
  flowers: 'flower',
} as const;

type OrganismName = keyof typeof ORGANISM_GLYPHS;
export type IconName = OrganismName | keyof typeof Ionicons.glyphMap;

function isOrganismName(name: IconName): name is OrganismName {
  return name in ORGANISM_GLYPHS;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 20, tone = 'accent' }: IconProps) {
  const { colors } = useTheme();
  const color = tone === 'white' ? 'white' : colors[tone];
  return isOrganismName(name) ? (
    <MaterialCommunityIcons aria-hidden name={ORGANISM_GLYPHS[name]} size={size} color={color} />
  ) : (
    <Ionicons aria-hidden name={name} size={size} color={color} />
  );
}
