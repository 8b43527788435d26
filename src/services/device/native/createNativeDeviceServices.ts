import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Vibration } from 'react-native';
import type { DeviceServices, HapticFeedback } from '../types';
import { appearance } from './appearance';
import { camera } from './camera';
import { DatePickerDialog } from './DatePickerDialog';
import { getDeviceInfo } from './deviceInfo';
import { files } from './files';
import { gallery } from './gallery';
import { biometricLock, createKeychain } from './keychain';
import { createNetwork } from './network';
import { createNfc } from './nfc';
import { createNotifications } from './notifications';
import { random } from './random';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';

/** iOS ignores the duration and plays its standard vibration. */
const VIBRATION_DURATIONS_MS: Record<HapticFeedback, number> = { success: 40, error: 200 };

/** Call once, outside React: it registers the handler of background notification events. */
export function createNativeDeviceServices(): DeviceServices {
  const storage = createAsyncStorage('tilim');
  return {
    appearance,
    appSettings: { open: () => Linking.openSettings() },
    biometricLock,
    camera,
    clipboard: { getText: () => Clipboard.getString(), setText: text => Clipboard.setString(text) },
    datePicker: { Dialog: DatePickerDialog },
    files,
    gallery,
    haptics: { vibrate: feedback => Vibration.vibrate(VIBRATION_DURATIONS_MS[feedback]) },
    info: getDeviceInfo(),
    keychain: createKeychain(storage),
    network: createNetwork(),
    nfc: createNfc(),
    notifications: createNotifications(storage),
    random,
    sharing,
    storage,
    viewCapture,
  };
}
