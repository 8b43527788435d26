import { launchImageLibrary } from 'react-native-image-picker';
import type { GalleryService } from '../types';
import { createPhoto } from './photo';

const MAX_SIDE_PIXELS = 1920;

export const gallery: GalleryService = {
  async pickPhoto() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      // The server cannot decode HEIC. These two options make the picker convert it to JPEG.
      assetRepresentationMode: 'compatible',
      quality: 0.9,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with code ${errorCode}: ${errorMessage}`);
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      return null;
    }
    return createPhoto(asset.uri, asset.type === 'image/png' ? 'png' : 'jpeg');
  },
};
