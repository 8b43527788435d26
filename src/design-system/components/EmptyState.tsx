import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { Text } from './Text';

const TextBlock = styled(Column)`
  max-width: 300px;
`;

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration = 'empty',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" padding="lg">
      <Illustration name={illustration} />
      <TextBlock gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {message}
        </Text>
      </TextBlock>
      {action && <Button {...action} />}
    </Column>
  );
}
