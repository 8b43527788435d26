import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '../tokens';
import { Row } from './Flex';
import { Text, WrappingText } from './Text';

export const SectionLabelRow = styled(Row)`
  padding: 6px ${SPACING.xs}px 0;
`;

interface SectionLabelProps {
  label: string;
  /** A string, such as a total, takes the label's style. */
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <SectionLabelRow gap="md" justify="space-between">
      <WrappingText role="heading" variant="section" color="textSecondary">
        {label}
      </WrappingText>
      {typeof trailing === 'string' ? (
        <Text variant="section" color="textSecondary" align="right">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </SectionLabelRow>
  );
}
