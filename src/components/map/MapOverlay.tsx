import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAP_CONTROLS_HEIGHT } from './MapControls';
import { overlayStyles } from './overlayStyles';

/** Two pills with their top margin. */
const NOTICES_HEIGHT = 96;

interface MapOverlayProps {
  /** The height of the map above the collapsed sheet. */
  height: number;
  notices: ReactNode;
  legend: ReactNode;
  controls: ReactNode;
}

/** Positions what floats over the map. The bottom left corner stays free for Google's logo. */
export function MapOverlay({ height, notices, legend, controls }: MapOverlayProps) {
  const reachesControls = height < NOTICES_HEIGHT + MAP_CONTROLS_HEIGHT;
  return (
    <View className="absolute inset-x-0 top-0" style={[overlayStyles.container, { height }]}>
      <View className="absolute bottom-9 left-3" style={overlayStyles.container}>
        {legend}
      </View>
      <View
        className={clsx('pl-3 pt-2', reachesControls ? 'items-start pr-16' : 'items-center pr-3')}
        style={overlayStyles.container}
      >
        {notices}
      </View>
      {controls}
    </View>
  );
}
