import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import {
  Amount,
  Column,
  Text,
  useAnnouncement,
  useIsCompactHeight,
  WaitingMark,
  type IconComponent,
} from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';

/** Reserves two lines of message, so that the mark stays still while the text changes. */
const MIN_TEXT_HEIGHT = 76;

const TextBlock = styled(Column)`
  align-self: center;
  max-width: 300px;
`;

interface CardPromptProps {
  icon: IconComponent;
  amountCents: number;
  title: string;
  message: string;
  isWarning?: boolean;
}

/** What the buyer sees while a card payment is in progress. */
export function CardPrompt({
  icon,
  amountCents,
  title,
  message,
  isWarning = false,
}: CardPromptProps): ReactElement {
  const { formatMoney } = useFormatters();
  const isCompactHeight = useIsCompactHeight();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(title);

  return (
    <Column gap={isCompactHeight ? 'md' : 'xl'}>
      <WaitingMark icon={icon} size={isCompactHeight ? 200 : 300} />
      <Column gap="xs">
        <Amount variant="keypad" align="center">
          {formatMoney(amountCents)}
        </Amount>
        <TextBlock gap="xs" style={{ minHeight: MIN_TEXT_HEIGHT * fontScale }}>
          <Text
            role="heading"
            variant="heading"
            color={isWarning ? 'warning' : 'text'}
            align="center"
          >
            {title}
          </Text>
          <Text variant="bodyLarge" color="textSecondary" align="center">
            {message}
          </Text>
        </TextBlock>
      </Column>
    </Column>
  );
}
