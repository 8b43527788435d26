import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconComponent } from '../icons/Icon';
import { GradientFill } from '../surfaces/GradientFill';
import { SIZES, type Tone } from '../tokens';

export const Disc = styled.View<{ $size: number; $color: string }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ $color }) => $color};
`;

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  /** Fills the tile with the accent gradient. */
  isFilled?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = SIZES.iconTile,
  isFilled = false,
}: IconTileProps): ReactElement {
  const { colors, gradients } = useTheme();

  return (
    <Disc $size={size} $color={colors[`${tone}Soft`]}>
      {isFilled && <GradientFill stops={gradients.accent} radius={size / 2} />}
      <Icon icon={icon} size={size / 2} color={isFilled ? 'onAccent' : tone} />
    </Disc>
  );
}
