import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DIMMED_STYLE: ViewStyle = { opacity: 0.45 };

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPressIn' | 'onPressOut'
> {
  isDisabled?: boolean;
  /** Defaults to `isDisabled`. Turn it off where a disabled control must stay legible. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that scales down while it is pressed. */
export function Touchable({
  isDisabled = false,
  isDimmed = isDisabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  function animateScale(targetScale: number): void {
    scale.value = withTiming(targetScale, MOTION.press);
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPressIn={() => animateScale(MOTION.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[style, isDimmed && DIMMED_STYLE, pressStyle]}
      {...pressableProps}
    />
  );
}
