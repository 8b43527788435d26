import { useQuery } from '@tanstack/react-query';
import { SETTING_BY_METHOD } from '../../../../../domain/paymentSettings';
import { usePaymentSettings } from '../../../../hooks/charge/usePaymentSettings';
import { useDeviceServices } from '../../../../hooks/useDeviceServices';
import type { DeviceServices } from '../../../../services/device/types';
import type { ChargeMethod } from './ChargeMethod';
import { CHARGE_METHODS } from './chargeMethods';

/** A hardware check that fails hides its own method only. */
async function listSupportedMethods(deviceServices: DeviceServices): Promise<ChargeMethod[]> {
  const supportFlags = await Promise.all(
    CHARGE_METHODS.map(method => method.isSupported?.(deviceServices).catch(() => false) ?? true),
  );
  return CHARGE_METHODS.filter((_, index) => supportFlags[index]);
}

/** The methods that are switched on and that this phone supports. Undefined while loading. */
export function useAvailableMethods(): ChargeMethod[] | undefined {
  const deviceServices = useDeviceServices();
  const { data: settings } = usePaymentSettings();
  const { data: supportedMethods } = useQuery({
    queryKey: ['supportedChargeMethods'],
    queryFn: () => listSupportedMethods(deviceServices),
  });
  return settings && supportedMethods?.filter(({ id }) => settings[SETTING_BY_METHOD[id]]);
}
