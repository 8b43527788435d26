import { useState, type ReactElement } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { getMaxFontScale, TYPOGRAPHY } from '../tokens';
import { Text, type TextProps } from './Text';

// Upper bounds of the advance widths in DM Sans Bold.
const GLYPH_WIDTHS_EM: Record<string, number> = {
  '0': 0.71,
  '1': 0.37,
  '.': 0.26,
  ',': 0.26,
  ' ': 0.24,
  '\u00a0': 0.24,
};
const DEFAULT_GLYPH_WIDTH_EM = 0.66;

const SELF_ALIGNMENT = { left: 'auto', center: 'center', right: 'flex-end' } as const;

const Bounds = styled.View`
  max-width: 100%;
  flex-shrink: 1;
`;

function estimateWidth(text: string, fontSize: number): number {
  const widthEm = Array.from(text).reduce(
    (sum, glyph) => sum + (GLYPH_WIDTHS_EM[glyph] ?? DEFAULT_GLYPH_WIDTH_EM),
    0,
  );
  return Math.ceil(widthEm * fontSize);
}

interface AmountProps extends Omit<TextProps, 'style'> {
  children: string;
}

/**
 * A formatted amount on one line, which shrinks to the available width. The size is computed here
 * because `adjustsFontSizeToFit` does not combine reliably with a fixed line height.
 */
export function Amount({
  variant = 'amount',
  align = 'left',
  children,
  ...textProps
}: AmountProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [maxWidth, setMaxWidth] = useState(Infinity);
  const { fontSize } = TYPOGRAPHY[variant];
  const fullWidth = estimateWidth(
    children,
    fontSize * Math.min(fontScale, getMaxFontScale(variant)),
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isConstrained = layout.width > 0 && layout.width < fullWidth - 1;
    setMaxWidth(isConstrained ? layout.width : Infinity);
  }

  return (
    <Bounds
      // Longer text in bounds that are already at their limit would cause no layout event.
      key={fullWidth}
      style={{ width: fullWidth, alignSelf: SELF_ALIGNMENT[align] }}
      onLayout={handleLayout}
    >
      <Text
        variant={variant}
        align={align}
        numberOfLines={1}
        style={{ fontSize: fontSize * Math.min(1, maxWidth / fullWidth) }}
        {...textProps}
      >
        {children}
      </Text>
    </Bounds>
  );
}
