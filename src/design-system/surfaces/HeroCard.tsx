import type { ReactElement } from 'react';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { Column, type FlexProps } from '../components/Flex';
import { getColor, HERO_THEME } from '../theme/themes';
import { ELEVATION, RADIUS } from '../tokens';
import { BackgroundLayer } from './BackgroundLayer';
import { GradientFill } from './GradientFill';

const Surface = styled(Column)`
  padding: 20px;
  border-radius: ${RADIUS.hero}px;
`;

const Outline = styled(BackgroundLayer)`
  border: 1px solid ${getColor('heroBorder')};
  border-radius: ${RADIUS.hero}px;
`;

type HeroCardProps = Omit<FlexProps, 'padding' | 'paddingX' | 'paddingY'>;

/** The navy card. Inside it, `text` is white and `accent` is gold in both schemes. */
export function HeroCard({ children, style, ...flexProps }: HeroCardProps): ReactElement {
  const { gradients } = useTheme();

  return (
    <Surface style={[ELEVATION.hero, style]} {...flexProps}>
      <GradientFill stops={gradients.hero} radius={RADIUS.hero} />
      <Outline />
      <ThemeProvider theme={HERO_THEME}>{children}</ThemeProvider>
    </Surface>
  );
}
