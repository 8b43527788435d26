import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, type View } from 'react-native';
import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAndroidBackButton } from '../behavior/useAndroidBackButton';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { getColor } from '../theme/themes';
import { RADIUS, SIZES, SPACING } from '../tokens';
import { BackgroundLayer } from './BackgroundLayer';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SelectedOptionContext } from './SelectedOptionContext';
import { SheetBackdrop } from './SheetBackdrop';
import { useHideScreensBehindSheet } from './SheetProvider';

const LIMITED_HEIGHT_RATIO = 0.7;
const HANDLE_BAR_HEIGHT = 4;
const HANDLE_HEIGHT = HANDLE_BAR_HEIGHT + 2 * SPACING.md;
const TITLE_INDICES = [0];

const Surface = styled(BackgroundLayer)`
  background-color: ${getColor('card')};
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
`;

const HandleBar = styled.View`
  align-self: center;
  width: 44px;
  height: ${HANDLE_BAR_HEIGHT}px;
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

const TitleBlock = styled(Content)<{ $isSticky: boolean }>`
  gap: ${SPACING.xs}px;
  padding-bottom: ${SPACING.md}px;
  border-bottom-width: ${({ $isSticky }) => ($isSticky ? 1 : 0)}px;
  border-bottom-color: ${getColor('divider')};
  background-color: ${getColor('card')};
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
  /** For a long list: it scrolls under the title, and the top of the screen stays in view. */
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
  const isMotionReduced = useReducedMotion();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const selectedOptionRef = useRef<View>(null);
  const [titleHeight, setTitleHeight] = useState(0);
  const topInset = insets.top + SPACING.xl;
  const maxHeight = isHeightLimited ? windowHeight * LIMITED_HEIGHT_RATIO : windowHeight - topInset;
  const align = isCentered ? 'center' : 'left';

  function requestClose(): void {
    if (!isLocked) {
      onClose();
    }
  }

  useAnnouncement(title);
  useHideScreensBehindSheet();
  useAndroidBackButton(requestClose);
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

  function revealSelectedOption(): void {
    if (!contentRef.current) {
      return;
    }
    const visibleHeight = maxHeight - HANDLE_HEIGHT - titleHeight - insets.bottom;
    selectedOptionRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      if (top + height > visibleHeight) {
        scrollViewRef.current?.scrollTo({
          y: top - (visibleHeight - height) / 2,
          animated: !isMotionReduced,
        });
      }
    });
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
      maxDynamicContentSize={isHeightLimited ? maxHeight : undefined}
      stackBehavior="push"
      topInset={topInset}
      // The library locks the scroll position until the sheet has opened.
      onChange={revealSelectedOption}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        role="dialog"
        aria-label={title}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        stickyHeaderIndices={isHeightLimited ? TITLE_INDICES : undefined}
        onAccessibilityEscape={requestClose}
      >
        <TitleBlock
          $isSticky={isHeightLimited}
          onLayout={event => setTitleHeight(event.nativeEvent.layout.height)}
        >
          <Text role="heading" variant="heading" align={align}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="textSecondary" align={align}>
              {subtitle}
            </Text>
          ) : null}
        </TitleBlock>
        <Content ref={contentRef}>
          <SelectedOptionContext value={selectedOptionRef}>{children}</SelectedOptionContext>
          <DoubleTapGuard />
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
