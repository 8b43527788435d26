import { useWindowDimensions } from 'react-native';
import { MAX_REGULAR_FONT_SCALE } from '../tokens';

/** Whether the system's text size is too large for content that sits side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
