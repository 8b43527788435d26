import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useIsLargeText } from '../behavior/useIsLargeText';
import { SPACING, type ColorRole } from '../tokens';
import { Row } from './Flex';
import { Text, WrappingText } from './Text';

const Container = styled(Row)`
  column-gap: ${SPACING.md}px;
  padding: 5px 0;
`;

/** An identifier that would break in the middle if it shared a line with its label. */
const LONG_WORD_PATTERN = /[^\s-]{24}/;

const Value = styled(Text)<{ $canTakeOwnLine: boolean }>`
  max-width: ${({ $canTakeOwnLine }) => ($canTakeOwnLine ? 100 : 68)}%;
  flex-grow: 1;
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
  const canTakeOwnLine = useIsLargeText() || LONG_WORD_PATTERN.test(value);

  return (
    <Container
      accessible
      wrap={canTakeOwnLine}
      justify="space-between"
      align={isTotal ? 'center' : 'flex-start'}
    >
      <WrappingText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
      >
        {label}
      </WrappingText>
      <Value
        $canTakeOwnLine={canTakeOwnLine}
        variant={isTotal ? 'heading' : 'bodyStrong'}
        color={color}
        align="right"
      >
        {value}
      </Value>
    </Container>
  );
}
