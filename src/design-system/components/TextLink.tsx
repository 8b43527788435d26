import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SIZES, SPACING, TYPOGRAPHY, type ColorRole } from '../tokens';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VERTICAL_PADDING = (SIZES.touchTarget - TYPOGRAPHY.label.lineHeight) / 2;

// The negative margin gives a full touch target that takes only the text's space in the layout.
const Container = styled(Touchable)`
  margin: ${-VERTICAL_PADDING}px ${-SPACING.sm}px;
  padding: ${VERTICAL_PADDING}px ${SPACING.sm}px;
`;

interface TextLinkProps extends Action {
  color?: ColorRole;
}

export function TextLink({
  label,
  onPress,
  isDisabled,
  color = 'accent',
}: TextLinkProps): ReactElement {
  return (
    <Container isDisabled={isDisabled} onPress={() => onPress()}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Container>
  );
}
