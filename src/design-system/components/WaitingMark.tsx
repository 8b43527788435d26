import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { IconComponent } from '../icons/Icon';
import { GradientFill } from '../surfaces/GradientFill';
import { BRAND_COLORS, GRADIENTS, RADIUS } from '../tokens';
import { Column } from './Flex';
import { Disc } from './IconTile';
import { Pulse } from './Pulse';

interface WaitingMarkProps {
  icon: IconComponent;
  size?: number;
}

/** A gold coin inside pulsing rings, shown while the app waits for a card or for the server. */
export function WaitingMark({ icon: Glyph, size = 240 }: WaitingMarkProps): ReactElement {
  return (
    <Column aria-hidden align="center" justify="center" style={{ height: size }}>
      <Pulse style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          <Circle r={50} fill={BRAND_COLORS.gold} opacity={0.07} />
          <Circle r={40} fill={BRAND_COLORS.gold} opacity={0.11} />
          <Circle r={31} fill={BRAND_COLORS.gold} opacity={0.18} />
        </Svg>
      </Pulse>
      <Disc $size={size * 0.44} $color={BRAND_COLORS.gold}>
        <GradientFill stops={GRADIENTS.gold} radius={RADIUS.pill} />
        <View>
          <Glyph size={size * 0.22} color={BRAND_COLORS.ink} />
        </View>
      </Disc>
    </Column>
  );
}
