import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { BRAND_COLORS, MOTION, RADIUS } from '../tokens';
import { Disc } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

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

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'titleVariant' | 'subtitle' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch: the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, MOTION.toggle) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Animated.View style={thumbStyle}>
            <Disc $size={THUMB_SIZE} $color={value ? colors.onAccent : BRAND_COLORS.white} />
          </Animated.View>
        </Track>
      }
    />
  );
}
