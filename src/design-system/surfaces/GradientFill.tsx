import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientStops } from '../tokens';
import { BackgroundLayer } from './BackgroundLayer';

interface GradientFillProps {
  stops: GradientStops;
  radius?: number;
}

/** Fills its parent with a diagonal gradient. Render it as the first child. */
export function GradientFill({ stops, radius }: GradientFillProps): ReactElement {
  const gradientId = useId();

  return (
    <BackgroundLayer aria-hidden style={{ borderRadius: radius }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.15" x2="1" y2="0.85">
            {stops.map((color, index) => (
              <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </BackgroundLayer>
  );
}
