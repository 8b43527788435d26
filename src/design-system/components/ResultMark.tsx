import { useEffect, type ReactElement } from 'react';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useIsCompactHeight } from '../behavior/useIsCompactHeight';
import { MOTION, RESULT_COLORS } from '../tokens';
import { Column } from './Flex';
import { Disc } from './IconTile';

export type ResultStatus = keyof typeof RESULT_COLORS;

const ICONS = { success: Check, pending: Clock, failure: X };
const INITIAL_SCALE = 0.4;
const HALO_ALPHA_HEX = '33';

export function ResultMark({ status }: { status: ResultStatus }): ReactElement {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const { fill, icon } = RESULT_COLORS[status];
  const size = useIsCompactHeight() ? 48 : 68;
  const Glyph = ICONS[status];

  useEffect(() => {
    scale.value = INITIAL_SCALE;
    scale.value = withSpring(1, MOTION.pop);
  }, [scale, status]);

  return (
    <Column aria-hidden align="center" paddingY="xs">
      <Animated.View style={scaleStyle}>
        <Disc $size={size * 1.3} $color={`${fill}${HALO_ALPHA_HEX}`}>
          <Disc $size={size} $color={fill}>
            <Glyph size={size * 0.53} color={icon} strokeWidth={2.2} />
          </Disc>
        </Disc>
      </Animated.View>
    </Column>
  );
}
