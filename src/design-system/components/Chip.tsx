import type { ReactElement } from 'react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import styled from 'styled-components/native';
import { useIsLargeText } from '../behavior/useIsLargeText';
import { Icon, type IconComponent } from '../icons/Icon';
import { cardSurface } from '../surfaces/Card';
import { RADIUS, SIZES, SPACING } from '../tokens';
import type { Action } from './Button';
import { WrappingText } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 38;
const HIT_SLOP = (SIZES.touchTarget - CHIP_HEIGHT) / 2;

const Container = styled(Touchable)<{ $isSelected: boolean; $isLargeText: boolean }>`
  ${cardSurface}
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xs}px;
  min-height: ${CHIP_HEIGHT}px;
  padding: 0 ${({ $isLargeText }) => ($isLargeText ? 11 : 14)}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ $isSelected, theme }) => theme.colors[$isSelected ? 'accent' : 'card']};
`;

/** One line of chips that scrolls past the screen's gutters. Its padding holds their `hitSlop`. */
export const ChipRow = styled.ScrollView.attrs({
  horizontal: true,
  alwaysBounceHorizontal: false,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    gap: SPACING.sm,
    paddingVertical: HIT_SLOP,
    paddingHorizontal: SIZES.gutter,
  },
})`
  flex-grow: 0;
  margin: ${-HIT_SLOP}px ${-SIZES.gutter}px;
`;

interface ChipProps extends Action {
  icon?: IconComponent;
  isSelected?: boolean;
  /** Adds a chevron, for a chip that opens a sheet. */
  isDropdown?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isDisabled,
  isSelected,
  isDropdown = false,
}: ChipProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isOption = isSelected !== undefined && !isDropdown;
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Container
      $isSelected={isSelected === true}
      $isLargeText={isLargeText}
      role={isOption ? 'radio' : 'button'}
      aria-checked={isOption ? isSelected : undefined}
      hitSlop={HIT_SLOP}
      isDisabled={isDisabled}
      onPress={() => onPress()}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <WrappingText variant="label" color={color} numberOfLines={1}>
        {label}
      </WrappingText>
      {isDropdown && <Icon icon={ChevronDown} size={15} color={color} />}
    </Container>
  );
}
