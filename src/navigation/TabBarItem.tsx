import type { ReactElement } from 'react';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import styled, { useTheme } from 'styled-components/native';
import { SPACING, Text, Touchable } from '../design-system';

const ICON_SIZE = 21;

const Container = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xxs}px;
`;

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ options, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'textSecondary';

  // As in the system tab bar, labels keep their size and iOS magnifies them on a long press.
  return (
    <Container
      role="tab"
      aria-label={options.title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={options.title}
      onPress={onPress}
    >
      {options.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
      <Text variant="badge" color={color} numberOfLines={1} allowFontScaling={false}>
        {options.title}
      </Text>
    </Container>
  );
}
