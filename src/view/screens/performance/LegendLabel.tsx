import type { ReactElement } from 'react';
import { Disc, Row, WrappingText } from '../../../design-system';

export function LegendLabel({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <Row gap="sm">
      <Disc $size={10} $color={color} />
      <WrappingText variant="secondary" color="textSecondary">
        {label}
      </WrappingText>
    </Row>
  );
}
