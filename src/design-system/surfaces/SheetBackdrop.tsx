import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomSheet } from '@gorhom/bottom-sheet';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getColor } from '../theme/themes';

const OPEN_OPACITY = 0.55;

const Scrim = styled.Pressable`
  flex: 1;
  background-color: ${getColor('scrim')};
`;

interface SheetBackdropProps {
  label: string;
  isLocked: boolean;
}

/** Unlike the library's backdrop, this blocks touches from the first frame, so a double tap stops here. */
export function SheetBackdrop({ label, isLocked }: SheetBackdropProps): ReactElement {
  const { animatedIndex, close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, OPEN_OPACITY], 'clamp'),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Scrim role="button" aria-label={label} disabled={isLocked} onPress={() => close()} />
    </Animated.View>
  );
}
