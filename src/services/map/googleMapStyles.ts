import type { MapStyleElement } from 'react-native-maps';

/** Business and transit icons are hidden, because they look like record pins. */
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: '#1B2330' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: '#9CA3AF' }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: '#111827' }] },
  { featureType: 'administrative', elementType: 'geometry', stylers: [{ color: '#4B5563' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#183028' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#2B3648' }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: '#3A475C' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#12324A' }] },
  ...LIGHT_MAP_STYLE,
];
