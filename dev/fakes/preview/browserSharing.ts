import type { FakeFiles, FakeSharing } from '../sharing';
import { showBanner } from './banner';

/** Extends `sharing` so that text shows in a banner and a file downloads. */
export function createBrowserSharing(sharing: FakeSharing, files: FakeFiles): FakeSharing {
  return {
    ...sharing,
    async shareText(text) {
      await sharing.shareText(text);
      showBanner('Shared', text);
    },
    async shareFile(file) {
      await sharing.shareFile(file);
      const content = files.contentByUri.get(file.uri);
      const link = document.createElement('a');
      link.href = content ? URL.createObjectURL(new Blob([content])) : file.uri;
      link.download = file.fileName;
      link.click();
    },
  };
}
