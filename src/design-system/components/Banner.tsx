import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { Icon, type IconComponent } from '../icons/Icon';
import { RADIUS, SPACING, type Tone } from '../tokens';
import type { Action } from './Button';
import { Column, Row } from './Flex';
import { Text, WrappingText } from './Text';
import { TextLink } from './TextLink';

const Container = styled(Row)<{ $tone: Tone }>`
  padding: 11px 14px;
  border-radius: ${RADIUS.tile}px;
  background-color: ${({ $tone, theme }) => theme.colors[`${$tone}Soft`]};
`;

const ActionSlot = styled.View`
  padding-left: ${SPACING.sm}px;
`;

interface BannerProps {
  tone: Tone;
  icon?: IconComponent;
  title: string;
  /** Shown under the title. */
  message?: string;
  /** Shown opposite the title, such as the time of the last update. */
  detail?: string;
  action?: Action;
}

export function Banner({ tone, icon, title, message, detail, action }: BannerProps): ReactElement {
  useAnnouncement(title);

  return (
    <Container $tone={tone} role={tone === 'error' ? 'alert' : 'status'} gap="sm">
      {icon && <Icon icon={icon} size={18} color={tone} />}
      <Column flex gap="xxs">
        <Row wrap justify="space-between">
          <WrappingText variant="label" color={tone}>
            {title}
          </WrappingText>
          {detail ? (
            <Text variant="secondary" color={tone}>
              {detail}
            </Text>
          ) : null}
        </Row>
        {message ? (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <ActionSlot>
          <TextLink {...action} color={tone} />
        </ActionSlot>
      )}
    </Container>
  );
}
