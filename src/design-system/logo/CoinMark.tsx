import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../tokens';

/** The mark's shapes on a 48 × 48 grid, for use inside another drawing. */
export function CoinShape(): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={20} cy={28} r={18} fill={BRAND_COLORS.gold} />
      <Path d="M18.5 18v14.5q0 5 5 5h2M13 24h12" stroke={BRAND_COLORS.navy} strokeWidth={4} />
      <Path
        d="M32 8a20 20 0 0 1 8.5 9M36 2.5a27 27 0 0 1 10 10.5"
        stroke={BRAND_COLORS.gold}
        strokeWidth={2.6}
      />
    </G>
  );
}

export function CoinMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <CoinShape />
    </Svg>
  );
}
