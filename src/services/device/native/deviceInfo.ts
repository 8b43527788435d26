import { Platform } from 'react-native';
import { capitalizeText } from '../../../shared/formatting/capitalizeText';
import type { DeviceInfo } from '../types';

function formatAndroidName(manufacturer: string, model: string): string {
  const name = model.toLowerCase().startsWith(manufacturer.toLowerCase())
    ? model
    : `${manufacturer} ${model}`;
  return capitalizeText(name);
}

export function getDeviceInfo(): DeviceInfo {
  // On iOS this is limited to the languages that have an .lproj directory in ios/Tilim.
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();

  if (Platform.OS === 'android') {
    const { Manufacturer, Model } = Platform.constants;
    return { locale, deviceName: formatAndroidName(Manufacturer, Model) };
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return { locale, deviceName: isPad ? 'iPad' : 'iPhone' };
}
