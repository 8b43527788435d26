import type { FakeDeviceSettings } from '../settings';
import { showBanner } from './banner';

/** Simulates a user who makes `changes` in the phone's settings and returns to the app. */
export async function applySystemSettings(
  settings: FakeDeviceSettings,
  changes: Partial<FakeDeviceSettings>,
): Promise<void> {
  Object.assign(settings, changes);
  showBanner('Settings', 'Turned on in the simulated phone settings.');
  // react-native-web reports this event as an AppState change to `active`.
  document.dispatchEvent(new Event('visibilitychange'));
}
