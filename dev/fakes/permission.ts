import type { PermissionService } from '../../src/services/device/types';
import type { FakeDeviceSettings } from './settings';

export function createFakePermission(
  settings: FakeDeviceSettings,
  settingName: 'cameraPermission' | 'notificationPermission',
): PermissionService {
  return {
    getPermission: async () => settings[settingName],
    async requestPermission() {
      if (settings[settingName] === 'undetermined') {
        settings[settingName] = settings.permissionPromptResult;
      }
      return settings[settingName] === 'granted';
    },
  };
}
