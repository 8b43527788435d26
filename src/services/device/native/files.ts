import { readDir, TemporaryDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import type { FileService } from '../types';

/**
 * The camera and the gallery write their photos here too, and on Android it is the directory that
 * react-native-share may expose. The path ends with a slash on iOS only.
 */
const CACHE_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, '');

/** Reduces `fileName` to characters that mean the same in a path and in a URI. */
export function getCacheFileUri(fileName: string): string {
  const unaccentedName = fileName.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return `file://${CACHE_DIRECTORY}/${unaccentedName.replace(/[^\w.-]+/g, '-')}`;
}

export async function writeBase64File(fileName: string, base64: string): Promise<string> {
  const uri = getCacheFileUri(fileName);
  await writeFile(uri, base64, 'base64');
  return uri;
}

export const files: FileService = {
  writeCacheFile: (fileName, content) =>
    writeBase64File(fileName, fromByteArray(new Uint8Array(content))),
  async clearCache() {
    const entries = await readDir(CACHE_DIRECTORY);
    // Subdirectories belong to libraries, which keep them open.
    await Promise.all(entries.filter(entry => entry.isFile()).map(entry => unlink(entry.path)));
  },
};
