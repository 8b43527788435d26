import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { BRAND_COLORS, Button, Column, ErrorState, RADIUS, Text } from '../../../design-system';
import type { PhotoCaptureState } from '../../../hooks/camera/usePhotoCapture';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { PhotoGuide, type PhotoSubject } from './PhotoGuide';

export const PhotoFrame = styled.View`
  flex: 1;
  min-height: 240px;
  overflow: hidden;
  border-radius: ${RADIUS.hero}px;
  background-color: ${BRAND_COLORS.ink};
`;

interface PhotoViewfinderProps {
  subject: PhotoSubject;
  capture: PhotoCaptureState;
}

export function PhotoViewfinder({
  subject,
  capture: { cameraRef, takePhoto },
}: PhotoViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const isFocused = useIsFocused();
  const [cameraError, setCameraError] = useState<Error | null>(null);

  function restartCamera(): void {
    setCameraError(null);
    takePhoto.clearError();
  }

  if (cameraError || takePhoto.error) {
    return (
      <Column flex justify="center">
        <ErrorState
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          retryLabel={t('common.retry')}
          onRetry={restartCamera}
        />
      </Column>
    );
  }
  return (
    <>
      <PhotoFrame>
        <camera.PhotoView
          ref={cameraRef}
          facing={subject === 'id_front' || subject === 'id_back' ? 'back' : 'front'}
          isActive={isFocused}
          onError={setCameraError}
          style={StyleSheet.absoluteFill}
        />
        <PhotoGuide subject={subject} />
      </PhotoFrame>
      <Text variant="bodyLarge" align="center">
        {t(`camera.subjects.${subject}.hint`)}
      </Text>
      <Button
        label={t('camera.takePhoto')}
        icon={Camera}
        isLoading={takePhoto.isPending}
        onPress={takePhoto.run}
      />
    </>
  );
}
