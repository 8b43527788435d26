import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColor } from '../theme/themes';
import type { ColorRole } from '../tokens';
import { Amount } from './Amount';
import { Column, Row } from './Flex';
import { TextSkeleton } from './Skeleton';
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
        <TextSkeleton variant="header" width="70%" />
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
