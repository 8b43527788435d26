import { useContext, type ReactElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColor } from '../theme/themes';
import { ELEVATION, SIZES, SPACING } from '../tokens';
import { BackgroundLayer } from './BackgroundLayer';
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

const FooterSlot = styled.View`
  gap: ${SPACING.sm}px;
  padding-top: ${SPACING.md}px;
`;

const FooterSurface = styled(BackgroundLayer)`
  border-top-width: 1px;
  border-top-color: ${getColor('divider')};
  background-color: ${getColor('card')};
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

type BodyPadding = Record<'paddingHorizontal' | 'paddingTop' | 'paddingBottom', number>;

/** Returns the padding that keeps a screen's body clear of the header, tab bar and home bar. */
export function useBodyPadding({ header, footer, width }: ScreenSlots): BodyPadding {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? TAB_BAR_OVERLAP : insets.bottom;

  return {
    paddingHorizontal: useHorizontalPadding(width),
    paddingTop: SPACING.md + (header ? HEADER_OVERLAP : 0),
    paddingBottom: footer ? 0 : bottomInset + SPACING.lg,
  };
}

interface ScreenFrameProps extends ScreenSlots {
  /** Gives the footer a surface, under which the body scrolls out of sight. */
  isBodyOverflowing?: boolean;
  onFooterLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function ScreenFrame({
  header,
  banner,
  footer,
  width,
  isBodyOverflowing = false,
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
            style={{ paddingHorizontal, paddingBottom: insets.bottom + SPACING.md }}
            onLayout={onFooterLayout}
          >
            {(isBodyOverflowing || isKeyboardVisible) && <FooterSurface style={ELEVATION.footer} />}
            {footer}
          </FooterSlot>
        </KeyboardStickyView>
      ) : null}
    </Root>
  );
}
