import { useImperativeHandle, type ReactElement } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { PhotoViewProps } from '../types';
import { createPhoto } from './photo';

export function PhotoView({ facing, ref, ...cameraProps }: PhotoViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return createPhoto(`file://${filePath}`, 'jpeg');
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      {...cameraProps}
      device={facing}
      // Android's default, a SurfaceView, ignores rounded corners and the screen's fade.
      implementationMode="compatible"
      // A reviewer reads the ID held in a selfie, and the default mode would mirror its text.
      mirrorMode="off"
      // The default source is the accelerometer, which is ambiguous over an ID lying on a table.
      orientationSource="interface"
      outputs={[photoOutput]}
    />
  );
}
