import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Spinner } from '../../../design-system';
import { useCameraPermission } from '../../../hooks/camera/useCameraPermission';

interface CameraPermissionGateProps {
  /** Names the alternative that the screen offers, such as the gallery or typing. */
  deniedMessage: string;
  children: ReactNode;
}

/** Asks for the camera, and mounts `children` only once access is granted. */
export function CameraPermissionGate({
  deniedMessage,
  children,
}: CameraPermissionGateProps): ReactElement {
  const { t } = useTranslation();
  const { status, requestAccess } = useCameraPermission();

  if (status === 'granted') {
    return <>{children}</>;
  }
  return (
    <Column flex justify="center">
      {status === undefined ? (
        <Spinner label={t('common.loading')} />
      ) : (
        <EmptyState
          illustration="permissionDenied"
          title={t('camera.deniedTitle')}
          message={deniedMessage}
          action={{
            label: status === 'denied' ? t('camera.openSettings') : t('camera.allow'),
            variant: 'outline',
            onPress: requestAccess,
          }}
        />
      )}
    </Column>
  );
}
