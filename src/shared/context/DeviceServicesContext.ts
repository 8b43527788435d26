import { createContext } from 'react';
import type { DeviceServices } from '../../services/device/types';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);
