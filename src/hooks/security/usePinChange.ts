import { useState } from 'react';
import { changePin, verifyPin } from '../../services/api/pin';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useCredentialChange } from './useCredentialChange';

interface PinChange {
  isVerified: boolean;
  verifyCurrentPin: AsyncAction<[pin: string]>;
  saveNewPin: AsyncAction<[pin: string]>;
}

/** Verifies the current PIN first, so that a wrong one is reported before the new one is typed. */
export function usePinChange(onChanged: () => void): PinChange {
  const [verifiedPin, setVerifiedPin] = useState('');
  const sendChange = useCredentialChange((currentPin, newPin) => changePin({ currentPin, newPin }));
  const verifyCurrentPin = useAsyncAction(async (pin: string) => {
    await verifyPin({ pin });
    setVerifiedPin(pin);
  });
  const saveNewPin = useAsyncAction(async (newPin: string) => {
    await sendChange(verifiedPin, newPin);
    onChanged();
  });
  return { isVerified: verifiedPin !== '', verifyCurrentPin, saveNewPin };
}
