import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { camera } from '../../../../src/services/device/native/camera';
import { ScannerView as AndroidScannerView } from '../../../../src/services/device/native/ScannerView.android';

// Each output takes a scanned code through `emitCode` and ignores a symbology it was not given.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  VisionCamera: {},
  isScannedCode: object => 'value' in object,
  usePhotoOutput: ({ containerFormat = 'heic' }) => ({
    capturePhotoToFile: async () => ({ filePath: `/tmp/1.${containerFormat}` }),
  }),
  useObjectOutput: ({ types, onObjectsScanned }) => ({
    emitCode: (type, value) => onObjectsScanned(types.includes(type) ? [{ value }] : []),
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned }) => ({
    emitCode: (format, rawValue) =>
      onBarcodeScanned(barcodeFormats.includes(format) ? [{ rawValue }] : []),
  }),
}));

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the permission status %s as %s', async (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await camera.getPermission()).toBe(expectedStatus);
});

it('takes a JPEG photo with a file URI', async () => {
  const ref = createRef();
  render(<camera.PhotoView ref={ref} facing="back" isActive onError={jest.fn()} />);

  expect(await ref.current.takePhoto()).toEqual({
    uri: 'file:///tmp/1.jpeg',
    formDataPart: { uri: 'file:///tmp/1.jpeg', name: 'photo.jpeg', type: 'image/jpeg' },
  });
});

describe.each([
  ['iOS', camera.ScannerView, 'qr', 'interleaved-2-of-5'],
  ['Android', AndroidScannerView, 'qr-code', 'itf'],
])('ScannerView on %s', (_platform, ScannerView, qrSymbology, itfSymbology) => {
  function renderScanner(format) {
    const codes = [];
    render(
      <ScannerView
        format={format}
        isActive
        onError={jest.fn()}
        onScan={code => codes.push(code)}
      />,
    );
    const [{ outputs }] = Camera.mock.lastCall;
    return { codes, emitCode: outputs[0].emitCode };
  }

  it.each([
    ['qr', '000201'],
    ['itf', '341917'],
  ])('reads only %s codes', (format, expectedCode) => {
    const { codes, emitCode } = renderScanner(format);

    emitCode(qrSymbology, '000201');
    emitCode(itfSymbology, '341917');

    expect(codes).toEqual([expectedCode]);
  });

  it('ignores a code that has no text', () => {
    const { codes, emitCode } = renderScanner('qr');

    emitCode(qrSymbology, undefined);

    expect(codes).toEqual([]);
  });
});
