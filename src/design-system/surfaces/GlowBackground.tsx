import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { BackgroundLayer } from './BackgroundLayer';

interface GlowProps {
  color: string;
  cx: number;
  cy: number;
  r: number;
}

function Glow({ color, ...circle }: GlowProps): ReactElement {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" {...circle}>
          <Stop offset={0} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle fill={`url(#${gradientId})`} {...circle} />
    </>
  );
}

export function GlowBackground(): ReactElement {
  const { colors } = useTheme();

  return (
    <BackgroundLayer aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Glow color={colors.glowTop} cx={0} cy={8} r={88} />
        <Glow color={colors.glowBottom} cx={100} cy={196} r={80} />
      </Svg>
    </BackgroundLayer>
  );
}
