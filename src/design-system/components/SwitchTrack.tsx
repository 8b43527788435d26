import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { BRAND_COLORS, MOTION, RADIUS } from '../tokens';
import { Disc } from './IconTile';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

const Track = styled.View<{ $isOn: boolean }>`
  align-items: flex-start;
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}px;
  padding: ${TRACK_PADDING}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ $isOn, theme }) => theme.colors[$isOn ? 'accent' : 'controlBorder']};
`;

/** The drawing of a switch. Its parent is the control. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, MOTION.toggle) }],
  }));

  return (
    <Track $isOn={isOn}>
      <Animated.View style={thumbStyle}>
        <Disc $size={THUMB_SIZE} $color={isOn ? colors.onAccent : BRAND_COLORS.white} />
      </Animated.View>
    </Track>
  );
}
