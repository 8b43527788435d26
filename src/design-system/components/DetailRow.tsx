import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorRole } from '../tokens';
import { Row } from './Flex';
import { Text, WrappingText } from './Text';

const Container = styled(Row)`
  padding: 5px 0;
`;

const Value = styled(Text)`
  max-width: 68%;
  flex-shrink: 0;
`;

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  color?: ColorRole;
}

/** A label and its value. Rows include their vertical spacing, so stack them without a gap. */
export function DetailRow({ label, value, isTotal = false, color }: DetailRowProps): ReactElement {
  return (
    <Container
      accessible
      gap="md"
      justify="space-between"
      align={isTotal ? 'center' : 'flex-start'}
    >
      <WrappingText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
      >
        {label}
      </WrappingText>
      <Value variant={isTotal ? 'heading' : 'bodyStrong'} color={color} align="right">
        {value}
      </Value>
    </Container>
  );
}
