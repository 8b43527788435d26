import { VisionCamera, type PermissionStatus as CameraStatus } from 'react-native-vision-camera';
import type { CameraService, PermissionStatus } from '../types';
import { PhotoView } from './PhotoView';
import { ScannerView } from './ScannerView';

const PERMISSION_STATUSES: Record<CameraStatus, PermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: CameraService = {
  getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
  PhotoView,
  ScannerView,
};
