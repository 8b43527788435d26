import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Lookup } from '../../../hooks/outgoing/useLookup';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import type { ScannerViewProps } from '../../../services/device/types';

// Interleaved 2 of 5 has no length check, so a barcode that is partly in view decodes as a short one.
const BILL_BARCODE_PATTERN = /^\d{44}$/;

interface ScanHandler {
  handleScan(code: string): void;
  /** Lets the codes that were already looked up be scanned again. */
  restartScan(): void;
}

/** Looks each code up once, although the camera reports it on every frame. */
export function useScanHandler(
  format: ScannerViewProps['format'],
  lookup: Lookup<string, unknown>,
): ScanHandler {
  const { haptics } = useDeviceServices();
  const scannedCodesRef = useRef(new Set<string>());
  const { reset } = lookup;

  const restartScan = useCallback(() => {
    scannedCodesRef.current.clear();
    reset();
  }, [reset]);
  useFocusEffect(restartScan);

  function handleScan(code: string): void {
    const isPartial = format === 'itf' && !BILL_BARCODE_PATTERN.test(code);
    if (isPartial || lookup.isPending || scannedCodesRef.current.has(code)) {
      return;
    }
    scannedCodesRef.current.add(code);
    haptics.vibrate('success');
    lookup.run(code);
  }

  return { handleScan, restartScan };
}
