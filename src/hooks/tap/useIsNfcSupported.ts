import { useQuery } from '@tanstack/react-query';
import { useDeviceServices } from '../useDeviceServices';

/** Undefined while loading. A hardware check that fails counts as no NFC, as it does on Charge. */
export function useIsNfcSupported(): boolean | undefined {
  const { nfc } = useDeviceServices();
  return useQuery({
    queryKey: ['nfc', 'isSupported'],
    queryFn: () => nfc.isSupported().catch(() => false),
  }).data;
}
