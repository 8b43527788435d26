import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';
import { BRAND_COLORS, DARK_COLORS, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../tokens';

/** Confirms an action briefly. It appears under the header, clear of the main action. */
export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show(message, {
    duration: Toast.durations.LONG,
    // The library adds the top inset.
    position: SIZES.header + SPACING.lg,
    opacity: 1,
    shadow: false,
    backgroundColor: BRAND_COLORS.toast,
    textColor: BRAND_COLORS.white,
    textStyle: TYPOGRAPHY.bodyStrong,
    containerStyle: {
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.md,
      borderWidth: 1,
      borderColor: DARK_COLORS.controlBorder,
      borderRadius: RADIUS.header,
    },
  });
}
