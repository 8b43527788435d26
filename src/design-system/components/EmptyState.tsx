import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useIsCompactHeight } from '../behavior/useIsCompactHeight';
import { Illustration } from '../illustrations/Illustration';
import { Button } from './Button';
import { Column } from './Flex';
import { StateCard, type StateContent } from './StateCard';
import { Text } from './Text';

const TextBlock = styled(Column)`
  max-width: 300px;
`;

interface EmptyStateProps extends StateContent {
  /** On a short screen such a state is a card, so that its action stays in view. */
  isBelowContent?: boolean;
}

export function EmptyState({ isBelowContent = false, ...content }: EmptyStateProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  const { illustration = 'empty', title, message, action } = content;

  if (isBelowContent && isCompactHeight) {
    return <StateCard {...content} />;
  }
  return (
    <Column align="center" gap="lg" paddingY="lg">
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
