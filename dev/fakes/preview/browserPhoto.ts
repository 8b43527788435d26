import type { CameraFacing, Photo } from '../../../src/services/device/types';
import { SCENE_URIS } from '../cameraScenes';

/** Encodes the fake camera's scene as a JPEG that the server accepts. */
export async function createBrowserPhoto(facing: CameraFacing): Promise<Photo> {
  const scene = new Image();
  scene.src = SCENE_URIS[facing];
  await scene.decode();

  const canvas = new OffscreenCanvas(scene.width, scene.height);
  canvas.getContext('2d')?.drawImage(scene, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(jpeg), formDataPart: jpeg };
}
