import { useWindowDimensions } from 'react-native';

/** Keeps rows and lines of text readable on a tablet. */
export const MAX_CONTENT_WIDTH = 768;

export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}
