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

export function BankCardShape(): ReactElement {
  return (
    <G transform="rotate(-8 80 78)">
      <Rect x={22} y={42} width={116} height={74} rx={12} />
      <Rect x={37} y={60} width={24} height={18} rx={5} strokeWidth={4} />
      <Path d="M38 98h16M64 98h16M110 60q4 6 0 12M119 56q7 10 0 20" strokeWidth={4} />
    </G>
  );
}

export function CardMachineShape(): ReactElement {
  return (
    <G transform="rotate(-7 80 78)">
      <Rect x={58} y={16} width={44} height={26} rx={4} />
      <Rect x={44} y={32} width={72} height={106} rx={14} />
      <Rect x={56} y={45} width={48} height={28} rx={6} strokeWidth={4} />
      <Path
        d="M58 89h6m13 0h6m13 0h6M58 104h6m13 0h6m13 0h6M58 119h6m13 0h6m13 0h6"
        strokeWidth={7}
      />
    </G>
  );
}
