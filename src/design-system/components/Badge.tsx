import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS, SPACING, type Tone } from '../tokens';
import { Text } from './Text';

const Container = styled.View<{ $tone: Tone }>`
  padding: 3px ${SPACING.sm}px;
  border-radius: ${RADIUS.badge}px;
  background-color: ${({ $tone, theme }) => theme.colors[`${$tone}Soft`]};
`;

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <Container $tone={tone}>
      <Text variant="badge" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Container>
  );
}
