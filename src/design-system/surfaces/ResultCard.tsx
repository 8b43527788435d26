import type { ReactElement, ReactNode } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { Amount } from '../components/Amount';
import { Divider } from '../components/Divider';
import { Column } from '../components/Flex';
import { ResultMark, type ResultStatus } from '../components/ResultMark';
import { Text } from '../components/Text';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { useIsCompactHeight } from '../behavior/useIsCompactHeight';
import { Logo } from '../logo/Logo';
import { HERO_THEME } from '../theme/themes';
import { GRADIENTS, RADIUS } from '../tokens';
import { cardSurface } from './Card';
import { GradientFill } from './GradientFill';

const Surface = styled.View`
  ${cardSurface}
  border-radius: ${RADIUS.hero}px;
  overflow: hidden;
`;

interface ResultCardProps {
  status: ResultStatus;
  title: string;
  amount?: string;
  caption?: string;
  /** `DetailRow`s and dashed `Divider`s. */
  children?: ReactNode;
}

/** A receipt: the outcome on a gradient, then its details and the logo. */
export function ResultCard({
  status,
  title,
  amount,
  caption,
  children,
}: ResultCardProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  useAnnouncement(title);

  return (
    <Surface>
      <ThemeProvider theme={HERO_THEME}>
        <Column padding={isCompactHeight ? 'md' : 'xl'} gap="xs">
          <GradientFill stops={GRADIENTS[status]} />
          <ResultMark status={status} />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {amount ? (
            <Amount color="accent" align="center">
              {amount}
            </Amount>
          ) : null}
          {caption ? (
            <Text color="textSecondary" align="center">
              {caption}
            </Text>
          ) : null}
        </Column>
      </ThemeProvider>
      {children ? (
        <Column padding="lg">
          {children}
          <Divider isDashed />
          <Column align="center">
            <Logo size={26} />
          </Column>
        </Column>
      ) : null}
    </Surface>
  );
}
