import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconComponent } from '../icons/Icon';
import { RADIUS, SPACING, type Tone } from '../tokens';
import { Row } from './Flex';
import { WrappingText } from './Text';

const Container = styled(Row)<{ $tone: Tone }>`
  padding: 3px ${SPACING.sm}px;
  border-radius: ${RADIUS.badge}px;
  background-color: ${({ $tone, theme }) => theme.colors[`${$tone}Soft`]};
`;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <Container $tone={tone} gap="xs">
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <WrappingText variant="badge" color={tone} numberOfLines={1}>
        {label}
      </WrappingText>
    </Container>
  );
}
