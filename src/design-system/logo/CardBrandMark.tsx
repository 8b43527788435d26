import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { getCardBrandName } from '../../../domain/cardBrandNames';
import type { CardBrand } from '../../../domain/cards';
import { BRAND_COLORS, FONTS, GRADIENTS, type GradientStops } from '../tokens';

// The color literals in this file belong to the card brands, so they do not follow the theme.
const { white: WHITE } = BRAND_COLORS;
const PLATE_BORDER_COLOR = '#94A3B866';
const MARK_WIDTH = 40;
const MARK_HEIGHT = 26;

function drawWordmark(text: string, fontSize: number, fill: string, x = 20): ReactElement {
  const baseline = MARK_HEIGHT / 2 + fontSize * 0.35;
  return (
    <SvgText
      x={x}
      y={baseline}
      fill={fill}
      fontFamily={FONTS.extraBold}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}

function drawCircles(leftFill: string, overlapFill: string, rightFill: string): ReactElement {
  return (
    <G>
      <Circle cx={15} cy={13} r={8} fill={leftFill} />
      <Circle cx={25} cy={13} r={8} fill={rightFill} />
      <Path d="M20 6.755a8 8 0 0 1 0 12.49a8 8 0 0 1 0-12.49" fill={overlapFill} />
    </G>
  );
}

const ELO_ARTWORK = (
  <G>
    <G fill="none" strokeWidth={2.4}>
      <Path d="M9.3 8.3a5 5 0 0 1 6.6 3.8" stroke="#FFCB05" />
      <Path d="M15.9 13.9a5 5 0 0 1-6.6 3.8" stroke="#EF4123" />
      <Path d="M7.8 16.8a5 5 0 0 1 0-7.6" stroke="#00A4E0" />
    </G>
    {drawWordmark('elo', 11, WHITE, 27.5)}
  </G>
);

const DINERS_ARTWORK = (
  <G>
    <Rect x={9} y={4} width={22} height={18} rx={9} fill="#0079BE" />
    <Circle cx={18} cy={13} r={7.5} fill={WHITE} />
    <Path d="M16.5 8.2a5 5 0 0 0 0 9.6zM19.5 8.2a5 5 0 0 1 0 9.6z" fill="#0079BE" />
  </G>
);

const MARKS: Record<CardBrand, { plateColor: string; artwork: ReactElement }> = {
  visa: {
    plateColor: WHITE,
    artwork: <G transform="skewX(-12)">{drawWordmark('VISA', 12.5, '#1434CB', 23)}</G>,
  },
  mastercard: { plateColor: WHITE, artwork: drawCircles('#EB001B', '#FF5F00', '#F79E1B') },
  maestro: { plateColor: WHITE, artwork: drawCircles('#EB001B', '#7375CF', '#00A2E5') },
  elo: { plateColor: '#000000', artwork: ELO_ARTWORK },
  diners: { plateColor: WHITE, artwork: DINERS_ARTWORK },
  amex: { plateColor: '#006FCF', artwork: drawWordmark('AMEX', 11, WHITE) },
  hipercard: { plateColor: '#B3131B', artwork: drawWordmark('Hipercard', 7, WHITE) },
  hiper: { plateColor: '#E8590C', artwork: drawWordmark('Hiper', 11, WHITE) },
  discover: { plateColor: WHITE, artwork: drawWordmark('DISCOVER', 6.8, '#D9590B') },
  jcb: { plateColor: '#0B4EA2', artwork: drawWordmark('JCB', 13, WHITE) },
  unionpay: { plateColor: '#007B84', artwork: drawWordmark('UnionPay', 7.2, WHITE) },
};

const CARD_GRADIENTS: Partial<Record<CardBrand, GradientStops>> = {
  visa: ['#0A1640', '#1E40AF', '#10235E'],
  mastercard: ['#1B1030', '#57193F', '#131230'],
  elo: ['#111827', '#334155', '#0B1120'],
  amex: ['#0B2F3F', '#155E75', '#0A2233'],
  hipercard: ['#3B0A0F', '#8F1820', '#2A0A12'],
};

export function getCardGradient(brand: CardBrand | null): GradientStops {
  return (brand && CARD_GRADIENTS[brand]) ?? GRADIENTS.pending;
}

interface CardBrandMarkProps {
  brand: CardBrand;
  width?: number;
}

export function CardBrandMark({ brand, width = MARK_WIDTH }: CardBrandMarkProps): ReactElement {
  const { plateColor, artwork } = MARKS[brand];
  return (
    <View accessible role="img" aria-label={getCardBrandName(brand)}>
      <Svg
        width={width}
        height={(width * MARK_HEIGHT) / MARK_WIDTH}
        viewBox={`0 0 ${MARK_WIDTH} ${MARK_HEIGHT}`}
      >
        <Rect
          x={0.5}
          y={0.5}
          width={MARK_WIDTH - 1}
          height={MARK_HEIGHT - 1}
          rx={5}
          fill={plateColor}
          stroke={PLATE_BORDER_COLOR}
        />
        {artwork}
      </Svg>
    </View>
  );
}
