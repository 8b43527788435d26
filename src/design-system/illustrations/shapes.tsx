import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

// Each shape is drawn on the 160 × 160 grid of `Illustration` and inherits its fill and stroke.

export function ReceiptShape(): ReactElement {
  return (
    <G transform="rotate(-6 80 78)">
      <Rect x={40} y={27} width={80} height={102} rx={12} />
      <Path d="M56 48h48M56 65h30M56 82h40M56 99h22" strokeWidth={6} />
    </G>
  );
}

export function ChartShape(): ReactElement {
  const { colors } = useTheme();

  return (
    <G transform="rotate(-5 80 78)">
      <Rect x={28} y={38} width={104} height={82} rx={12} />
      <Path d="M49 101V90M69 101V74M89 101V82" strokeWidth={10} />
      <Path d="M109 101V58" stroke={colors.chartSecondary} strokeWidth={10} />
    </G>
  );
}

export function PhoneShape(): ReactElement {
  return (
    <G transform="rotate(-7 80 78)">
      <Rect x={47} y={22} width={66} height={114} rx={14} />
      <Rect x={57} y={46} width={46} height={26} rx={7} strokeWidth={4} />
      <Path d="M73 33h14M59 87h34M59 101h22" strokeWidth={5} />
    </G>
  );
}

export function IdCardShape(): ReactElement {
  return (
    <G transform="rotate(-6 80 78)">
      <Rect x={24} y={42} width={112} height={74} rx={12} />
      <Circle cx={55} cy={69} r={9} strokeWidth={5} />
      <Path d="M40 98a15 12 0 0 1 30 0M86 64h34M86 79h24" strokeWidth={5} />
    </G>
  );
}
