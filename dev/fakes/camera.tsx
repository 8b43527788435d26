import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, TextInput, View } from 'react-native';
import type {
  CameraFacing,
  CameraService,
  GalleryService,
  Photo,
  PhotoViewProps,
  ScannerViewProps,
} from '../../src/services/device/types';
import { SCENE_URIS } from './cameraScenes';
import { createEmitter } from './emitter';
import { createFakePermission } from './permission';
import type { FakeDeviceSettings } from './settings';

export interface FakeCamera extends CameraService {
  /** Shows `code` to the active scanner view. */
  scanCode(code: string): void;
  /** Reports `error` to every mounted camera view. */
  emitError(error: Error): void;
}

type PhotoFactory = (facing: CameraFacing) => Promise<Photo>;

export async function createFilePhoto(facing: CameraFacing): Promise<Photo> {
  const uri = `file:///cache/${facing}.jpg`;
  return { uri, formDataPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}

export function createFakeGallery(createPhoto: PhotoFactory): GalleryService {
  return { pickPhoto: async () => createPhoto('back') };
}

export function createFakeCamera(
  settings: FakeDeviceSettings,
  createPhoto: PhotoFactory,
): FakeCamera {
  const codes = createEmitter<string>();
  const errors = createEmitter<Error>();

  function PhotoView({ facing, onError, ref, style }: PhotoViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: () => createPhoto(facing) }), [facing]);
    useEffect(() => errors.subscribe(onError), [onError]);
    return (
      <View style={style}>
        <Image source={{ uri: SCENE_URIS[facing] }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  function ScannerView({ isActive, onError, onScan, style }: ScannerViewProps): ReactElement {
    useEffect(() => (isActive ? codes.subscribe(onScan) : undefined), [isActive, onScan]);
    useEffect(() => errors.subscribe(onError), [onError]);
    return (
      <View style={[styles.scanner, style]}>
        <TextInput
          aria-label="Simulated code"
          placeholder="Paste a code and press Enter"
          placeholderTextColor="#CBD5E1"
          onSubmitEditing={event => codes.emit(event.nativeEvent.text)}
          style={styles.codeInput}
        />
      </View>
    );
  }

  return {
    ...createFakePermission(settings, 'cameraPermission'),
    PhotoView,
    ScannerView,
    scanCode: codes.emit,
    emitError: errors.emit,
  };
}

const styles = StyleSheet.create({
  scanner: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#1E293B' },
  codeInput: {
    width: 220,
    padding: 12,
    borderRadius: 8,
    backgroundColor: '#334155',
    color: '#FFFFFF',
    textAlign: 'center',
  },
});
