import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { hasErrorCode } from '../../services/api/ApiError';
import type { AsyncAction } from '../useAsyncAction';

export interface PinPrompt {
  isOpen: boolean;
  isPending: boolean;
  /** A wrong or locked PIN, which the sheet shows. */
  pinError: Error | null;
  /** Any other failure. It closes the sheet, and the screen must show it. */
  requestError: Error | null;
  open(): void;
  close(): void;
  clearError(): void;
}

/** The state of a `PinSheet` that authorizes `action`. */
export function usePinPrompt(action: Omit<AsyncAction<never>, 'run'>): PinPrompt {
  const { isPending, error, clearError } = action;
  const [isRequested, setIsRequested] = useState(false);
  const isFocused = useIsFocused();
  const isPinError = hasErrorCode(error, 'wrong_pin', 'pin_locked');
  const requestError = isPinError ? null : error;

  return {
    isOpen: isRequested && isFocused && requestError === null,
    isPending,
    pinError: isPinError ? error : null,
    requestError,
    open() {
      clearError();
      setIsRequested(true);
    },
    close: () => setIsRequested(false),
    clearError,
  };
}
