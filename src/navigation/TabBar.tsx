import { useContext, useState, type ReactElement } from 'react';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import {
  cardSurface,
  ELEVATION,
  GradientFill,
  MOTION,
  RADIUS,
  Row,
  SIZES,
  SPACING,
} from '../design-system';
import { TabBarItem, type TabName } from './TabBarItem';

const BAR_PADDING = 5;

const Container = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  padding: 0 ${SPACING.md}px;
`;

const Bar = styled.View`
  ${cardSurface}
  width: 100%;
  max-width: ${SIZES.formWidth}px;
  height: ${SIZES.tabBar}px;
  padding: ${BAR_PADDING}px;
  border-radius: ${RADIUS.tabBar}px;
`;

const CAPSULE_STYLE = { position: 'absolute', top: 0, bottom: 0, left: 0 } as const;

function Capsule({ tabIndex, width }: { tabIndex: number; width: number }): ReactElement {
  const { gradients } = useTheme();
  const position = useDerivedValue(() => withSpring(tabIndex, MOTION.slide));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.value * width }],
  }));

  return (
    <Animated.View style={[CAPSULE_STYLE, { width }, slideStyle]}>
      <GradientFill stops={gradients.accent} radius={RADIUS.tabBar - BAR_PADDING} />
    </Animated.View>
  );
}

/** The floating tab bar. It reports its height, which screens use as their bottom padding. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [rowWidth, setRowWidth] = useState(0);

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <Container
      style={{ paddingBottom: Math.max(insets.bottom, SPACING.md) }}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <Bar style={ELEVATION.floating}>
        <Row
          role="tablist"
          flex
          align="stretch"
          onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
        >
          <Capsule tabIndex={state.index} width={rowWidth / state.routes.length} />
          {state.routes.map((route, index) => (
            <TabBarItem
              key={route.key}
              name={route.name as TabName}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </Row>
      </Bar>
    </Container>
  );
}
