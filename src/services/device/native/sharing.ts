import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile, SharingService } from '../types';
import { getCacheFileUri } from './files';

/** The receiving app shows the name on disk: the `filename` option applies only to base64 data. */
async function copyUnderFileName({ uri, fileName }: SharedFile): Promise<string> {
  const namedUri = getCacheFileUri(fileName);
  if (namedUri === uri) {
    return uri;
  }
  // On iOS `copyFile` does not overwrite.
  if (await exists(namedUri)) {
    await unlink(namedUri);
  }
  await copyFile(uri, namedUri);
  return namedUri;
}

export const sharing: SharingService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile(file) {
    const url = await copyUnderFileName(file);
    await Share.open({ url, type: file.mimeType, failOnCancel: false });
  },
};
