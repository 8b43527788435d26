import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconComponent } from '../icons/Icon';
import { cardSurface } from '../surfaces/Card';
import { GradientFill } from '../surfaces/GradientFill';
import { ELEVATION, RADIUS, SIZES, SPACING } from '../tokens';
import type { Action } from './Button';
import { IconTile } from './IconTile';
import { WrappingText } from './Text';
import { Touchable } from './Touchable';

const StackedTile = styled(Touchable)`
  ${cardSurface}
  flex: 1;
  align-self: stretch;
  align-items: center;
  gap: ${SPACING.sm}px;
  padding: ${SPACING.md}px ${SPACING.xxs}px;
  border-radius: ${RADIUS.card}px;
`;

const InlineTile = styled(StackedTile)`
  flex-direction: row;
  flex-wrap: wrap;
  align-content: center;
  justify-content: center;
  gap: 6px;
  min-height: ${SIZES.touchTarget}px;
  border-radius: ${RADIUS.input}px;
`;

interface ActionTileProps extends Action {
  icon: IconComponent;
  isPrimary?: boolean;
  /** Puts the icon beside the label instead of above it. */
  isInline?: boolean;
}

/** A quick action. Tiles in one `Row` share its width equally. */
export function ActionTile({
  icon,
  label,
  onPress,
  isDisabled,
  isPrimary = false,
  isInline = false,
}: ActionTileProps): ReactElement {
  const { gradients } = useTheme();
  const isFilled = isPrimary && isInline;
  const Container = isInline ? InlineTile : StackedTile;

  return (
    <Container style={ELEVATION.card} isDisabled={isDisabled} onPress={() => onPress()}>
      {isFilled && <GradientFill stops={gradients.accent} radius={RADIUS.input - 1} />}
      {isInline ? (
        <Icon icon={icon} size={18} color={isFilled ? 'onAccent' : 'accent'} />
      ) : (
        <IconTile icon={icon} size={44} isFilled={isPrimary} />
      )}
      <WrappingText
        variant={isInline ? 'label' : 'tile'}
        color={isFilled ? 'onAccent' : 'text'}
        align="center"
      >
        {label}
      </WrappingText>
    </Container>
  );
}
