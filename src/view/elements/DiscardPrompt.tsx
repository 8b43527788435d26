import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../design-system';
import { usePreventBack } from '../../hooks/usePreventBack';

interface DiscardPromptProps {
  isEnabled: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the user leaves a screen with unsent input. `useReplaceFlow` leaves unasked. */
export function DiscardPrompt({ isEnabled, ...texts }: DiscardPromptProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventBack(isEnabled, setBlockedAction);

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      {...texts}
      isDestructive
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={leaveScreen}
    />
  );
}
