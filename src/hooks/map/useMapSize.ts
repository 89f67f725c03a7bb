import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapSize } from '~/lib/map/camera';

/** Returns `estimatedSize` until the view that receives `onLayout` has been measured. */
export function useMapSize(estimatedSize: MapSize) {
  const [measuredSize, setMeasuredSize] = useState<MapSize | null>(null);
  return {
    size: measuredSize ?? estimatedSize,
    isMeasured: measuredSize !== null,
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A hidden screen can report an empty layout.
      if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
    },
  };
}
