import { useTranslation } from 'react-i18next';
import { showToast } from '../design-system';
import { ApiError } from '../services/api/ApiError';
import { getErrorMessage } from '../shared/i18n/getErrorMessage';
import { useAsyncAction } from './useAsyncAction';
import { useDeviceServices } from './useDeviceServices';
import { useIsMountedRef } from './useIsMountedRef';

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

export interface ExportedFile {
  /** The file name without its extension. */
  baseName: string;
  format: keyof typeof MIME_TYPES;
  downloadContent(): Promise<ArrayBuffer>;
}

interface FileExport {
  shareFile(): Promise<void>;
  isPending: boolean;
}

/** Downloads a file and opens the share sheet with it. A failure is shown as a toast. */
export function useFileExport({ baseName, format, downloadContent }: ExportedFile): FileExport {
  const { t } = useTranslation();
  const { files, sharing } = useDeviceServices();
  const isMountedRef = useIsMountedRef();

  const { run, isPending } = useAsyncAction(async () => {
    const fileName = `${baseName}.${format}`;
    try {
      const content = await downloadContent();
      // A download can outlast the session, whose end deletes the exported files.
      if (!isMountedRef.current) {
        return;
      }
      const uri = await files.writeCacheFile(fileName, content);
      await sharing.shareFile({ uri, fileName, mimeType: MIME_TYPES[format] });
    } catch (error) {
      showToast(error instanceof ApiError ? getErrorMessage(error, t) : t('report.shareFailed'));
    }
  });
  return { shareFile: run, isPending };
}
