import type { Photo } from '../types';

/** React Native's FormData streams a part of this shape from the file at `uri`. */
export function createPhoto(uri: string, format: 'jpeg' | 'png'): Photo {
  return { uri, formDataPart: { uri, name: `photo.${format}`, type: `image/${format}` } };
}
