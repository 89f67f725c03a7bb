import { StyleSheet } from 'react-native';

export const overlayStyles = StyleSheet.create({
  /** Lifts a surface off the map. */
  shadow: { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.22)' },
  /** Lets gestures between the children reach the map. */
  container: { pointerEvents: 'box-none' },
  decoration: { pointerEvents: 'none' },
});
