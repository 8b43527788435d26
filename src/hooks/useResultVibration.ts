import { useEffect } from 'react';
import type { ResultStatus } from '../design-system';
import { useDeviceServices } from './useDeviceServices';

/** Vibrates once when `status` becomes final. */
export function useResultVibration(status: ResultStatus | undefined): void {
  const { haptics } = useDeviceServices();
  useEffect(() => {
    if (status === 'success') {
      haptics.vibrate('success');
    } else if (status === 'failure') {
      haptics.vibrate('error');
    }
  }, [status, haptics]);
}
