import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { getInitials } from '../../../domain/initials';
import { BRAND_COLORS } from '../tokens';
import { Disc } from './IconTile';
import { Text } from './Text';

const Ring = styled(Disc)`
  border: 2px solid ${BRAND_COLORS.gold};
`;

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
