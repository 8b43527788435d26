import { useRef, useState, type RefObject } from 'react';
import type { Photo, PhotoViewHandle } from '../../services/device/types';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDeviceServices } from '../useDeviceServices';

export interface PhotoCaptureState {
  cameraRef: RefObject<PhotoViewHandle | null>;
  photo: Photo | null;
  takePhoto: AsyncAction<[]>;
  pickPhoto: AsyncAction<[]>;
  discardPhoto(): void;
}

export function usePhotoCapture(): PhotoCaptureState {
  const { gallery } = useDeviceServices();
  const cameraRef = useRef<PhotoViewHandle>(null);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const takePhoto = useAsyncAction(async () =>
    setPhoto((await cameraRef.current?.takePhoto()) ?? null),
  );
  const pickPhoto = useAsyncAction(async () => setPhoto(await gallery.pickPhoto()));
  return { cameraRef, photo, takePhoto, pickPhoto, discardPhoto: () => setPhoto(null) };
}
