import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Disc, Row, WrappingText } from '../../../design-system';

// Two labels side by side start at the same positions in every row.
const Container = styled(Row)`
  min-width: 48%;
  gap: 6px;
`;

export function LegendLabel({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <Container>
      <Disc $size={10} $color={color} />
      <WrappingText variant="secondary" color="textSecondary">
        {label}
      </WrappingText>
    </Container>
  );
}
