import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { getMaxFontScale, TYPOGRAPHY, type ColorRole, type TextVariant } from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** Text that wraps inside a `Row` instead of pushing its siblings out. */
export const WrappingText = styled(Text)`
  flex-shrink: 1;
`;
