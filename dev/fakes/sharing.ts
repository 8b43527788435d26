import type { FileService, SharedFile, SharingService } from '../../src/services/device/types';

export interface FakeSharing extends SharingService {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export interface FakeFiles extends FileService {
  contentByUri: Map<string, ArrayBuffer>;
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}

export function createFakeFiles(): FakeFiles {
  const contentByUri = new Map<string, ArrayBuffer>();
  return {
    contentByUri,
    async writeCacheFile(fileName, content) {
      const uri = `file:///cache/${fileName}`;
      contentByUri.set(uri, content);
      return uri;
    },
    clearCache: async () => contentByUri.clear(),
  };
}
