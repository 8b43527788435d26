import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { Divider } from '../components/Divider';
import { Column, type FlexProps } from '../components/Flex';
import { getColor } from '../theme/themes';
import { ELEVATION, RADIUS } from '../tokens';

export const cardSurface = css`
  background-color: ${getColor('card')};
  border: 1px solid ${getColor('divider')};
`;

const Surface = styled(Column)`
  ${cardSurface}
  border-radius: ${RADIUS.card}px;
`;

export function Card({ padding = 'lg', style, ...flexProps }: FlexProps): ReactElement {
  return <Surface padding={padding} style={[ELEVATION.card, style]} {...flexProps} />;
}

/** Renders its children with a divider between each two. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Column>
  );
}

export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card paddingY="none">
      <DividedList>{children}</DividedList>
    </Card>
  );
}
