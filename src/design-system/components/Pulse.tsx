import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from '../tokens';

const MIN_OPACITY = 0.45;

/** Fades in and out for as long as it is mounted. For waiting states only. */
export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.value = withRepeat(withTiming(MIN_OPACITY, MOTION.pulse), -1, true);
    }
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[style, pulseStyle]} {...viewProps} />;
}
