import type { ReactElement } from 'react';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ScannerViewProps } from '../types';

/** Constant, because a new array would reconfigure the camera on every render. */
const OBJECT_TYPES: Record<ScannerViewProps['format'], ScannedObjectType[]> = {
  qr: ['qr'],
  itf: ['interleaved-2-of-5'],
};

/** The iOS scanner, which decodes with AVFoundation. */
export function ScannerView({ format, onScan, ...cameraProps }: ScannerViewProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES[format],
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) {
        onScan(code);
      }
    },
  });

  return <Camera {...cameraProps} device="back" outputs={[objectOutput]} />;
}
