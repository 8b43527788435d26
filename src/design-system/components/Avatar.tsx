import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { BRAND_COLORS } from '../tokens';
import { Disc } from './IconTile';
import { Text } from './Text';

const Ring = styled(Disc)`
  border: 2px solid ${BRAND_COLORS.gold};
`;

function getInitials(name: string): string {
  const firstWords = name.trim().split(/\s+/).slice(0, 2);
  return firstWords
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
