import type { ImageRequireSource } from 'react-native';

import type { MarkerIcon } from '~/lib/map/markers';

/** scripts/generateMapMarkers.ts writes these files. */
export const MARKER_IMAGES: Record<MarkerIcon, ImageRequireSource> = {
  'device-position': require('../../../assets/map/device-position.png'),
  'manual-center': require('../../../assets/map/manual-center.png'),
  'pin-all': require('../../../assets/map/pin-all.png'),
  'pin-animals': require('../../../assets/map/pin-animals.png'),
  'pin-plants': require('../../../assets/map/pin-plants.png'),
  'pin-fungi': require('../../../assets/map/pin-fungi.png'),
  'cluster-2': require('../../../assets/map/cluster-2.png'),
  'cluster-3': require('../../../assets/map/cluster-3.png'),
  'cluster-4': require('../../../assets/map/cluster-4.png'),
  'cluster-5': require('../../../assets/map/cluster-5.png'),
  'cluster-6': require('../../../assets/map/cluster-6.png'),
  'cluster-7': require('../../../assets/map/cluster-7.png'),
  'cluster-8': require('../../../assets/map/cluster-8.png'),
  'cluster-9': require('../../../assets/map/cluster-9.png'),
  'cluster-10': require('../../../assets/map/cluster-10.png'),
  'cluster-20': require('../../../assets/map/cluster-20.png'),
  'cluster-30': require('../../../assets/map/cluster-30.png'),
  'cluster-50': require('../../../assets/map/cluster-50.png'),
  'cluster-100': require('../../../assets/map/cluster-100.png'),
  'cluster-200': require('../../../assets/map/cluster-200.png'),
};
