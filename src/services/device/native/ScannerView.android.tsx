import type { ReactElement } from 'react';
import { Camera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScannerViewProps } from '../types';

/** Constant, because a new array would reconfigure the camera on every render. */
const BARCODE_FORMATS: Record<ScannerViewProps['format'], TargetBarcodeFormat[]> = {
  qr: ['qr-code'],
  itf: ['itf'],
};

/** The Android scanner, which decodes on the device with ML Kit. */
export function ScannerView({ format, onScan, ...cameraProps }: ScannerViewProps): ReactElement {
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS[format],
    // The 44 digits of a bill make thin bars, which need more pixels than a QR code.
    outputResolution: format === 'itf' ? 'full' : 'preview',
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError: cameraProps.onError,
  });

  return (
    <Camera
      {...cameraProps}
      device="back"
      // Android's default, a SurfaceView, ignores rounded corners and the screen's fade.
      implementationMode="compatible"
      outputs={[scannerOutput]}
    />
  );
}
