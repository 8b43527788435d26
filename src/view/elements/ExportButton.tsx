import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Spinner } from '../../design-system';
import { useFileExport, type ExportedFile } from '../../hooks/useFileExport';
import { useIsOffline } from '../../hooks/useIsOffline';

interface ExportButtonProps {
  label: string;
  file: ExportedFile;
  isDisabled?: boolean;
}

/** A header button that downloads `file` and shares it. */
export function ExportButton({ label, file, isDisabled = false }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { shareFile, isPending } = useFileExport(file);

  if (isPending) {
    return (
      <Column paddingX="sm">
        <Spinner label={t('common.loading')} />
      </Column>
    );
  }
  return (
    <IconButton
      icon={Download}
      label={label}
      isDisabled={isDisabled || isOffline}
      onPress={shareFile}
    />
  );
}
