import { useState, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl, type RefreshHandler } from '../behavior/useRefreshControl';
import { SPACING } from '../tokens';
import { HEADER_OVERLAP, ScreenFrame, useBodyPadding, type ScreenSlots } from './ScreenFrame';

interface ScreenProps extends ScreenSlots {
  /** Centers the children vertically. */
  isCentered?: boolean;
  onRefresh?: RefreshHandler;
  children?: ReactNode;
}

export function Screen({
  isCentered = false,
  onRefresh,
  children,
  ...slots
}: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > 1;
  const footerGap = slots.footer && isOverflowing ? SPACING.md : 0;
  const bodyPadding = useBodyPadding(slots);
  const refreshControl = useRefreshControl(onRefresh, HEADER_OVERLAP);
  const bodyStyle: ViewStyle = {
    ...bodyPadding,
    paddingBottom: bodyPadding.paddingBottom + footerGap,
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: isCentered ? 'center' : 'flex-start',
  };

  return (
    <ScreenFrame
      {...slots}
      isBodyOverflowing={isOverflowing}
      onFooterLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        // Leaves room for the footer and for the error under the focused field.
        bottomOffset={footerHeight + SPACING.xxxl}
        contentContainerStyle={bodyStyle}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height - footerGap)}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
