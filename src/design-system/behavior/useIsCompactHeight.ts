import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 740;

/** Whether the safe area is too short for a full-size keypad or artwork beside the text. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT * Math.max(1, fontScale);
}
