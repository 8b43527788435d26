import { useQuery } from '@tanstack/react-query';
import type { DeviceServices } from '../../services/device/types';
import { useDeviceServices } from '../useDeviceServices';

const CONSENT_KEY = 'nfc.isAllowed';
/** Android's quick settings switch NFC without an `AppState` change. */
const NFC_POLL_INTERVAL_MS = 1_000;

export type NfcUnavailableReason = 'nfcUnsupported' | 'consentRequired' | 'nfcDisabled';

interface NfcAccess {
  status: NfcUnavailableReason | 'checking' | 'ready';
  grantConsent(): Promise<void>;
  openSettings(): Promise<void>;
}

/** Android has no runtime permission for NFC, so the app asks once itself. */
async function getNfcStatus({
  nfc,
  storage,
}: DeviceServices): Promise<NfcUnavailableReason | 'ready'> {
  if (!(await nfc.isSupported())) {
    return 'nfcUnsupported';
  }
  if ((await storage.getItem(CONSENT_KEY)) === null) {
    return 'consentRequired';
  }
  return (await nfc.isEnabled()) ? 'ready' : 'nfcDisabled';
}

export function useNfcAccess(): NfcAccess {
  const deviceServices = useDeviceServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['nfc', 'status'],
    queryFn: () => getNfcStatus(deviceServices),
    refetchInterval: NFC_POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return {
    status: isError ? 'nfcUnsupported' : (data ?? 'checking'),
    async grantConsent() {
      await deviceServices.storage.setItem(CONSENT_KEY, 'true');
      await refetch();
    },
    openSettings: () => deviceServices.nfc.openSettings(),
  };
}
