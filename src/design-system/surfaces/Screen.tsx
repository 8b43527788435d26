import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl, type RefreshHandler } from '../behavior/useRefreshControl';
import { SPACING } from '../tokens';
import { HEADER_OVERLAP, ScreenFrame, useBodyPadding, type ScreenSlots } from './ScreenFrame';

interface ScreenProps extends ScreenSlots {
  /** Centers the children vertically. */
  isCentered?: boolean;
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  children?: ReactNode;
}

export function Screen({
  isCentered = false,
  isScrollable = true,
  onRefresh,
  children,
  ...slots
}: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh, HEADER_OVERLAP);
  const bodyStyle: ViewStyle = {
    ...useBodyPadding(slots),
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: isCentered ? 'center' : 'flex-start',
  };

  return (
    <ScreenFrame
      {...slots}
      onFooterLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Leaves room for the footer and for the error under the focused field.
          bottomOffset={footerHeight + SPACING.xxxl}
          contentContainerStyle={bodyStyle}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
    </ScreenFrame>
  );
}
