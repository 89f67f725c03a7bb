import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';

/** Sizes and offsets from the center are fractions of the illustration's side. */
const RING_SIZES = [1.16, 0.88, 0.6, 0.32];
const DISCS = [
  { icon: 'birds', color: '#00777A', size: 0.25, x: -0.27, y: -0.25 },
  { icon: 'insects', color: '#C2410C', size: 0.21, x: 0.24, y: -0.3 },
  { icon: 'flowers', color: '#9D174D', size: 0.2, x: 0.32, y: 0.12 },
  { icon: 'plants', color: '#15803D', size: 0.17, x: 0.04, y: 0.32 },
  { icon: 'fungi', color: '#B45309', size: 0.19, x: -0.28, y: 0.21 },
] as const;
const MAX_SIDE = 460;

function getCircleStyle(diameter: number) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 };
}

/** Organisms around the user's position. It takes the height that the text below leaves. */
export function RadarIllustration() {
  const [side, setSide] = useState(0);
  return (
    <View
      aria-hidden
      className="min-h-32 flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.min(layout.width, layout.height * 0.82, MAX_SIDE))
      }
    >
      {RING_SIZES.map((size) => (
        <View
          key={size}
          className="absolute border border-[#00A2A5]/25 bg-[#00A2A5]/5"
          style={getCircleStyle(size * side)}
        />
      ))}
      <View className="rounded-full bg-[#00A2A5]/25 p-2">
        <View className="size-5 rounded-full border-[3px] border-white bg-accent" />
      </View>
      {side > 0 &&
        DISCS.map(({ icon, color, size, x, y }) => (
          <View
            key={icon}
            className="absolute items-center justify-center border-white"
            style={{
              ...getCircleStyle(size * side),
              borderWidth: Math.max(2, side / 100),
              backgroundColor: color,
              boxShadow: '0 6px 14px rgba(0, 0, 0, 0.2)',
              transform: [{ translateX: x * side }, { translateY: y * side }],
            }}
          >
            <Icon name={icon} tone="white" size={size * side * 0.52} />
          </View>
        ))}
    </View>
  );
}
