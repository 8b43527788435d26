import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Svg, { Circle, G } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Disc } from '../components/IconTile';
import { useIsCompactHeight } from '../behavior/useIsCompactHeight';
import type { IconComponent } from '../icons/Icon';
import { CoinShape } from '../logo/CoinMark';
import { BRAND_COLORS } from '../tokens';
import {
  BankCardShape,
  CardMachineShape,
  ChartShape,
  IdCardShape,
  PhoneShape,
  ReceiptShape,
} from './shapes';

interface Drawing {
  Shape: ComponentType;
  /** The symbol on the coin. Without one, the coin is the Tilim mark. */
  Glyph?: IconComponent;
}

const DRAWINGS = {
  empty: { Shape: ReceiptShape },
  chart: { Shape: ChartShape },
  noMatch: { Shape: ReceiptShape, Glyph: Search },
  error: { Shape: ReceiptShape, Glyph: TriangleAlert },
  canceled: { Shape: ReceiptShape, Glyph: X },
  expired: { Shape: ReceiptShape, Glyph: Hourglass },
  offline: { Shape: PhoneShape, Glyph: WifiOff },
  permissionDenied: { Shape: PhoneShape, Glyph: Ban },
  locked: { Shape: PhoneShape, Glyph: Lock },
  pixKey: { Shape: PhoneShape, Glyph: KeyRound },
  underReview: { Shape: IdCardShape, Glyph: Hourglass },
  rejected: { Shape: IdCardShape, Glyph: TriangleAlert },
  contactless: { Shape: PhoneShape, Glyph: Nfc },
  cardError: { Shape: BankCardShape, Glyph: TriangleAlert },
  cardMachine: { Shape: CardMachineShape },
} satisfies Record<string, Drawing>;

export type IllustrationName = keyof typeof DRAWINGS;

const Coin = styled(Disc)`
  position: absolute;
  right: 9%;
  bottom: 10%;
`;

interface IllustrationProps {
  name: IllustrationName;
  /** For an illustration beside its text. */
  isSmall?: boolean;
}

export function Illustration({ name, isSmall = false }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const fullSize = useIsCompactHeight() ? 120 : 160;
  const size = isSmall ? 68 : fullSize;
  const { Shape, Glyph }: Drawing = DRAWINGS[name];

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={80} fill={colors.artworkFill} />
        <G fill={colors.card} stroke={colors.artworkLine} strokeLinecap="round">
          <Shape />
        </G>
        {!Glyph && (
          <G transform="translate(93 81) scale(1.36)">
            <CoinShape />
          </G>
        )}
      </Svg>
      {Glyph && (
        <Coin $size={size * 0.32} $color={BRAND_COLORS.gold}>
          <Glyph size={size * 0.16} color={BRAND_COLORS.navy} strokeWidth={2.4} />
        </Coin>
      )}
    </View>
  );
}
