import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { BRAND_COLORS } from '../tokens';
import { Disc } from './IconTile';
import { Text } from './Text';

const NAME_PARTICLES = ['da', 'das', 'de', 'do', 'dos', 'e'];

const Ring = styled(Disc)`
  border: 2px solid ${BRAND_COLORS.gold};
`;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter(word => !NAME_PARTICLES.includes(word.toLowerCase()))
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Ring aria-hidden $size={isLarge ? 64 : 44} $color={colors.accentSoft}>
      <Text variant={isLarge ? 'heading' : 'rowTitle'} color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Ring>
  );
}
