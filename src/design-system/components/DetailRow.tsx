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
const LONG_WORD_PATTERN = /\S{24}/;

const Value = styled(Text)<{ $maxWidthPercent: number }>`
  max-width: ${({ $maxWidthPercent }) => $maxWidthPercent}%;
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
  const sharedWidthPercent = useIsLargeText() ? 62 : 68;
  const hasLongWord = LONG_WORD_PATTERN.test(value);

  return (
    <Container
      accessible
      wrap={hasLongWord}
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
        $maxWidthPercent={hasLongWord ? 100 : sharedWidthPercent}
        variant={isTotal ? 'heading' : 'bodyStrong'}
        color={color}
        align={hasLongWord ? 'left' : 'right'}
      >
        {value}
      </Value>
    </Container>
  );
}
