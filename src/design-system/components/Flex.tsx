import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type Spacing } from '../tokens';

export interface FlexProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
  wrap?: boolean;
}

const ROW_STYLE: ViewStyle = { flexDirection: 'row' };

export function Column({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const layoutStyle: ViewStyle = {
    gap: gap && SPACING[gap],
    paddingHorizontal: paddingX && SPACING[paddingX],
    paddingVertical: paddingY && SPACING[paddingY],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };

  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps): ReactElement {
  return <Column align={align} style={[ROW_STYLE, style]} {...flexProps} />;
}
