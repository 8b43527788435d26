import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconComponent } from '../icons/Icon';
import { getColor } from '../theme/themes';
import { RADIUS, SIZES, type ColorRole } from '../tokens';
import type { Action } from './Button';
import { Touchable } from './Touchable';

const Container = styled(Touchable)`
  padding: ${(SIZES.touchTarget - SIZES.iconTile) / 2}px;
`;

const Tile = styled.View`
  align-items: center;
  justify-content: center;
  width: ${SIZES.iconTile}px;
  height: ${SIZES.iconTile}px;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColor('inputFill')};
`;

const Indicator = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
  width: 9px;
  height: 9px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${getColor('error')};
`;

interface IconButtonProps extends Action {
  icon: IconComponent;
  color?: ColorRole;
  /** Draws a dot for unread content. `label` must say so too. */
  hasIndicator?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  color,
  hasIndicator = false,
}: IconButtonProps): ReactElement {
  return (
    <Container aria-label={label} isDisabled={isDisabled} onPress={() => onPress()}>
      <Tile>
        <Icon icon={icon} color={color} />
        {hasIndicator && <Indicator />}
      </Tile>
    </Container>
  );
}
