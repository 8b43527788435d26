import { useState } from 'react';
import { changePin, verifyPin } from '../../services/api/security';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

interface PinChange {
  isVerified: boolean;
  verifyCurrentPin: AsyncAction<[pin: string]>;
  saveNewPin: AsyncAction<[pin: string]>;
}

/** Verifies the current PIN first, so that a wrong one is reported before the new one is typed. */
export function usePinChange(onChanged: () => void): PinChange {
  const [currentPin, setCurrentPin] = useState('');
  const verifyCurrentPin = useAsyncAction(async (pin: string) => {
    await verifyPin({ pin });
    setCurrentPin(pin);
  });
  const saveNewPin = useAsyncAction(async (newPin: string) => {
    await changePin({ currentPin, newPin });
    onChanged();
  });
  return { isVerified: currentPin !== '', verifyCurrentPin, saveNewPin };
}
