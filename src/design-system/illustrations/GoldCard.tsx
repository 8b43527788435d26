import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { BackgroundLayer } from '../surfaces/BackgroundLayer';
import { BRAND_COLORS, GRADIENTS } from '../tokens';

/** A tilted contactless card inside two rings. It fills a `HeroCard`, behind the other children. */
export function GoldCard(): ReactElement {
  const gradientId = useId();
  const card = { x: -112, y: -70, width: 224, height: 140, rx: 18 };

  return (
    <BackgroundLayer aria-hidden>
      <Svg width="100%" height="100%" viewBox="-170 -170 340 360">
        <Circle r={180} fill={BRAND_COLORS.white} opacity={0.04} />
        <Circle r={126} fill={BRAND_COLORS.white} opacity={0.06} />
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={GRADIENTS.gold[0]} />
            <Stop offset={1} stopColor={GRADIENTS.gold[1]} />
          </LinearGradient>
        </Defs>
        <Rect
          {...card}
          transform="translate(4 8) rotate(3)"
          fill={BRAND_COLORS.white}
          opacity={0.14}
        />
        <G transform="rotate(-9)">
          <Rect {...card} fill={`url(#${gradientId})`} />
          <G fill="none" stroke={BRAND_COLORS.navy} strokeLinecap="round">
            <G opacity={0.45} strokeWidth={1.5}>
              <Rect x={-92} y={-48} width={38} height={28} rx={7} />
              <Path d="M-92-34h12M-66-34h12M-80-48v28M-66-48v28" />
            </G>
            <Path
              d="M73-45a11 11 0 0 1 0 10M80-49a19 19 0 0 1 0 18M87-53a27 27 0 0 1 0 26"
              strokeWidth={2.6}
            />
            <Path
              d="M-88 24h28M-44 24h28M0 24h28M44 24h28"
              strokeWidth={5}
              strokeDasharray="0.1 9"
            />
            <Path d="M-88 46h64" strokeWidth={5} opacity={0.3} />
          </G>
        </G>
      </Svg>
    </BackgroundLayer>
  );
}
