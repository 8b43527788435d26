import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Divider } from '../components/Divider';
import { RADIUS, SPACING } from '../tokens';
import { cardSurface } from './Card';

const Segment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  ${cardSurface}
  padding: 0 ${SPACING.lg}px;
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? RADIUS.card : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? RADIUS.card : 0)}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? RADIUS.card : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? RADIUS.card : 0)}px;
`;

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that adjacent rows of a virtualized list look like a `ListCard`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  return (
    <Segment $isFirst={isFirst} $isLast={isLast}>
      {children}
      {!isLast && <Divider />}
    </Segment>
  );
}
