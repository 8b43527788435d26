import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from './Flex';

const Segment = styled.View<{ $isReached: boolean }>`
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ $isReached, theme }) => theme.colors[$isReached ? 'accent' : 'divider']};
`;

interface StepProgressProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
  label: string;
}

export function StepProgress({ step, stepCount, label }: StepProgressProps): ReactElement {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      gap="xs"
      paddingX="xs"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Segment key={index} $isReached={index < step} />
      ))}
    </Row>
  );
}
