import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { getColor } from '../theme/themes';
import { Column } from './Flex';

const SolidLine = styled.View`
  align-self: stretch;
  height: 1px;
  background-color: ${getColor('divider')};
`;

/** The dashed divider separates groups of `DetailRow`s and includes its own vertical spacing. */
export function Divider({ isDashed = false }: { isDashed?: boolean }): ReactElement {
  const { colors } = useTheme();

  if (!isDashed) {
    return <SolidLine />;
  }
  // iOS draws no dashed border on a single side of a view.
  return (
    <Column aria-hidden paddingY="sm">
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.artworkLine} strokeDasharray="4 3" />
      </Svg>
    </Column>
  );
}
