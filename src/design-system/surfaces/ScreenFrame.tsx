import { useContext, type ReactElement, type ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColor } from '../theme/themes';
import { SIZES, SPACING } from '../tokens';
import { GlowBackground } from './GlowBackground';

// The body extends halfway behind each floating bar, so content scrolls out of sight under it.
export const HEADER_OVERLAP = SIZES.header / 2;
const TAB_BAR_OVERLAP = SIZES.tabBar / 2;

const Root = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

const HeaderSlot = styled.View`
  z-index: 1;
  gap: ${SPACING.sm}px;
  padding-top: ${SPACING.sm}px;
`;

const Body = styled.View<{ $hasHeader: boolean }>`
  flex: 1;
  margin-top: ${({ $hasHeader }) => ($hasHeader ? -HEADER_OVERLAP : 0)}px;
`;

const FooterSlot = styled.View<{ $isOpaque: boolean }>`
  gap: ${SPACING.sm}px;
  padding-top: ${SPACING.sm}px;
  background-color: ${({ $isOpaque, theme }) => ($isOpaque ? theme.colors.background : 'transparent')};
`;

export interface ScreenSlots {
  header?: ReactNode;
  /** Stays above the header, as the offline banner does. */
  banner?: ReactNode;
  /** Stays at the bottom and rises with the keyboard. */
  footer?: ReactNode;
  width?: 'content' | 'form';
}

function useHorizontalPadding(width: ScreenSlots['width']): number {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const maxWidth = width === 'form' ? SIZES.formWidth : SIZES.contentWidth;
  const minPadding = SIZES.gutter + Math.max(insets.left, insets.right);

  return Math.max(minPadding, (frame.width - maxWidth) / 2);
}

/** Returns the padding that keeps a screen's body clear of the header, tab bar and home bar. */
export function useBodyPadding({ header, footer, width }: ScreenSlots): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? TAB_BAR_OVERLAP : insets.bottom;

  return {
    paddingHorizontal: useHorizontalPadding(width),
    paddingTop: SPACING.md + (header ? HEADER_OVERLAP : 0),
    paddingBottom: footer ? SPACING.xs : bottomInset + SPACING.lg,
  };
}

interface ScreenFrameProps extends ScreenSlots {
  onFooterLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function ScreenFrame({
  header,
  banner,
  footer,
  width,
  onFooterLayout,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useHorizontalPadding(width);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const marginBottom = Math.max(0, tabBarHeight - TAB_BAR_OVERLAP);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  return (
    <Root style={{ paddingTop: insets.top }}>
      <GlowBackground />
      <HeaderSlot style={{ paddingHorizontal }}>
        {banner}
        {header}
      </HeaderSlot>
      <Body $hasHeader={Boolean(header)} style={{ marginBottom }}>
        {children}
      </Body>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <FooterSlot
            $isOpaque={isKeyboardVisible}
            style={{ paddingHorizontal, paddingBottom: insets.bottom + SPACING.md }}
            onLayout={onFooterLayout}
          >
            {footer}
          </FooterSlot>
        </KeyboardStickyView>
      ) : null}
    </Root>
  );
}
