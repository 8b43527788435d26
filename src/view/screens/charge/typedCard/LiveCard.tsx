import { useEffect, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled, { ThemeProvider } from 'styled-components/native';
import { HERO_THEME, useIsCompactHeight } from '../../../../design-system';
import type { TypedCard } from '../../../../services/api/schema.generated';
import { CardBack, CardFront } from './CardFaces';
import { parseCardNumber } from './cardInput';

const FLIP_DURATION_MS = 420;
const PERSPECTIVE = 1200;
const REGULAR_SIZE: ViewStyle = { width: 320, height: 196 };
const COMPACT_SIZE: ViewStyle = { width: 240, height: 136 };
const FACE_STYLE: ViewStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  backfaceVisibility: 'hidden',
};

const Frame = styled.View`
  align-self: center;
  max-width: 100%;
`;

interface LiveCardProps {
  card: TypedCard;
  isCvvFocused: boolean;
}

/** Mirrors the form, so screen readers skip it. It turns to the side on which the CVV is printed. */
export function LiveCard({ card, isCvvFocused }: LiveCardProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const hasFrontCvv = parseCardNumber(card.number).brand === 'amex';
  const isFlipped = isCvvFocused && !hasFrontCvv;
  const angle = useSharedValue(0);

  useEffect(() => {
    angle.set(withTiming(isFlipped ? 180 : 0, { duration: FLIP_DURATION_MS }));
  }, [angle, isFlipped]);

  const frontStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  return (
    <ThemeProvider theme={HERO_THEME}>
      <Frame aria-hidden style={isCompact ? COMPACT_SIZE : REGULAR_SIZE}>
        <Animated.View style={[FACE_STYLE, frontStyle]}>
          <CardFront card={card} isCompact={isCompact} hasCvv={hasFrontCvv} />
        </Animated.View>
        <Animated.View style={[FACE_STYLE, backStyle]}>
          <CardBack card={card} isCompact={isCompact} />
        </Animated.View>
      </Frame>
    </ThemeProvider>
  );
}
