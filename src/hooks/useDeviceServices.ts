import { useContext } from 'react';
import type { DeviceServices } from '../services/device/types';
import { DeviceServicesContext } from '../shared/context/DeviceServicesContext';

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (deviceServices === null) {
    throw new Error('useDeviceServices must be called inside AppProviders');
  }
  return deviceServices;
}
