import { StyleSheet } from 'react-native';

export const overlayStyles = StyleSheet.create({
  /** Lifts a surface off the map. The ring shows on a dark map, where a shadow does not. */
  shadow: { boxShadow: '0 0 0 0.5px rgba(156, 163, 175, 0.3), 0 1px 6px rgba(0, 0, 0, 0.22)' },
  /** Lets gestures between the children reach the map. */
  container: { pointerEvents: 'box-none' },
  decoration: { pointerEvents: 'none' },
});
