import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColor } from '../theme/themes';
import { TYPOGRAPHY, type ColorRole } from '../tokens';
import { Amount } from './Amount';
import { Column, Row } from './Flex';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const VerticalDivider = styled.View`
  width: 1px;
  background-color: ${getColor('divider')};
`;

interface StatProps {
  label: string;
  /** `undefined` while the value loads. */
  value: string | undefined;
  color?: ColorRole;
}

function Stat({ label, value, color }: StatProps): ReactElement {
  return (
    <Column accessible flex gap="xxs" justify="space-between">
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      {value === undefined ? (
        <Skeleton width="70%" height={TYPOGRAPHY.header.lineHeight} />
      ) : (
        <Amount variant="header" color={color}>
          {value}
        </Amount>
      )}
    </Column>
  );
}

export function StatPair({ left, right }: { left: StatProps; right: StatProps }): ReactElement {
  return (
    <Row gap="lg" align="stretch">
      <Stat {...left} />
      <VerticalDivider />
      <Stat {...right} />
    </Row>
  );
}
