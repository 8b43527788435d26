import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions } from 'react-native';
import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { getColor } from '../theme/themes';
import { RADIUS, SIZES, SPACING } from '../tokens';
import { BackgroundLayer } from './BackgroundLayer';
import { SheetBackdrop } from './SheetBackdrop';

const LIMITED_HEIGHT_RATIO = 0.7;

const Surface = styled(BackgroundLayer)`
  background-color: ${getColor('card')};
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
`;

const HandleBar = styled.View`
  align-self: center;
  width: 44px;
  height: 4px;
  border-radius: 2px;
  background-color: ${getColor('controlBorder')};
  opacity: 0.5;
`;

const Content = styled.View`
  align-self: center;
  width: 100%;
  max-width: ${SIZES.formWidth}px;
  gap: ${SPACING.md}px;
  padding: 0 20px ${SPACING.lg}px;
`;

// These replace the library's defaults, whose accessibility labels are in English only.
function SheetBackground(): ReactElement {
  return <Surface />;
}

function SheetHandle(): ReactElement {
  return (
    <Column paddingY="md">
      <HandleBar />
    </Column>
  );
}

function useAndroidBackButton(onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress?.();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` turns false. */
  onClose: () => void;
  title: string;
  subtitle?: ReactNode;
  /** The accessibility label of the backdrop. */
  closeLabel: string;
  isCentered?: boolean;
  /** Keeps the user from dismissing the sheet, as during a request. */
  isLocked?: boolean;
  /** For a long list: the sheet scrolls and leaves the top of the screen in view. */
  isHeightLimited?: boolean;
  children?: ReactNode;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  closeLabel,
  isCentered = false,
  isLocked = false,
  isHeightLimited = false,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const align = isCentered ? 'center' : 'left';

  useAnnouncement(title);
  useAndroidBackButton(isLocked ? undefined : onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  const renderBackdrop = useCallback(
    () => <SheetBackdrop label={closeLabel} isLocked={isLocked} />,
    [closeLabel, isLocked],
  );

  // The library also reports the dismissal that follows an unmount, when the ref is already null.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enablePanDownToClose={!isLocked}
      maxDynamicContentSize={isHeightLimited ? windowHeight * LIMITED_HEIGHT_RATIO : undefined}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <Content
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={isLocked ? undefined : onClose}
        >
          <Column gap="xs">
            <Text role="heading" variant="heading" align={align}>
              {title}
            </Text>
            {subtitle ? (
              <Text color="textSecondary" align={align}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {children}
        </Content>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as tall as its content. Each opening mounts a new modal; on unmount the library
 * slides the last rendered content out.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}
