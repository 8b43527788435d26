import { useRef } from 'react';
import { ApiError, hasErrorCode, isRefusal } from '../../services/api/ApiError';

type CredentialChange = (currentValue: string, newValue: string) => Promise<void>;

/**
 * Makes a PIN or password change safe to retry. A request whose response was lost may have replaced
 * `currentValue`, so a retry that is refused is sent again with the value of that request.
 */
export function useCredentialChange(sendChange: CredentialChange): CredentialChange {
  const unconfirmedValueRef = useRef<string | null>(null);

  async function sendWithFallback(currentValue: string, newValue: string): Promise<void> {
    try {
      await sendChange(currentValue, newValue);
    } catch (error) {
      const unconfirmedValue = unconfirmedValueRef.current;
      if (unconfirmedValue === null || !hasErrorCode(error, 'wrong_pin', 'wrong_password')) {
        throw error;
      }
      await sendChange(unconfirmedValue, newValue);
    }
  }

  return async (currentValue, newValue) => {
    try {
      await sendWithFallback(currentValue, newValue);
    } catch (error) {
      if (isRefusal(error)) {
        throw error;
      }
      unconfirmedValueRef.current = newValue;
      throw new ApiError('change_unconfirmed');
    }
  };
}
