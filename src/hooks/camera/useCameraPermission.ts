import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from '../../services/device/types';
import { useDeviceServices } from '../useDeviceServices';

interface CameraPermission {
  /** Undefined until the first prompt is answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt again or, when it cannot be shown, the app's settings. */
  requestAccess(): Promise<void>;
}

/** Prompts on mount, and checks again when the user returns from the settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, appSettings } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const refreshStatus = (): Promise<void> => camera.getPermission().then(setStatus);
    camera.requestPermission().then(refreshStatus, refreshStatus);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [camera]);

  async function requestAccess(): Promise<void> {
    await (status === 'denied' ? appSettings.open() : camera.requestPermission());
    setStatus(await camera.getPermission());
  }

  return { status, requestAccess };
}
