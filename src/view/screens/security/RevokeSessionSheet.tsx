import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ConfirmSheet, DetailRow, showToast } from '../../../design-system';
import { useRevokeSession } from '../../../hooks/security/useSessions';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Session } from '../../../services/api/schema.generated';
import { ErrorBanner } from '../../elements/ErrorBanner';

interface RevokeSessionSheetProps {
  session: Session;
  onClose: () => void;
}

export function RevokeSessionSheet({ session, onClose }: RevokeSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const revokeSession = useRevokeSession(() => {
    showToast(t('security.revoke.done'));
    onClose();
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('security.revoke.title')}
      message={t('security.revoke.message')}
      confirmLabel={t('security.revoke.confirm')}
      cancelLabel={t('common.cancel')}
      isLoading={revokeSession.isPending}
      onConfirm={() => revokeSession.run(session.id)}
      onClose={onClose}
    >
      <Column>
        <DetailRow
          label={t('security.revoke.device')}
          value={session.deviceName || t('security.devices.unnamed')}
        />
        <DetailRow
          label={t('security.revoke.signedIn')}
          value={formatRelativeDateTime(session.createdAt)}
        />
      </Column>
      <ErrorBanner error={revokeSession.error} />
    </ConfirmSheet>
  );
}
