import { usePreventRemove } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button, Screen, Text } from '../../../design-system';
import { usePhotoCapture } from '../../../hooks/camera/usePhotoCapture';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import type { Photo } from '../../../services/device/types';
import { ErrorBanner } from '../ErrorBanner';
import { ScreenHeader } from '../ScreenHeader';
import { CameraPermissionGate } from './CameraPermissionGate';
import type { PhotoSubject } from './PhotoGuide';
import { PhotoFrame, PhotoViewfinder } from './PhotoViewfinder';

interface PhotoCaptureProps {
  subject: PhotoSubject;
  /** The upload that `onConfirm` starts, when the view stays open until it ends. */
  upload?: Omit<AsyncAction<never>, 'run'> & { percent: number };
  onConfirm(photo: Photo): void;
  onClose(): void;
}

/** Replaces a screen's content to take or pick a photo and review it. Going back calls `onClose`. */
export function PhotoCapture({
  subject,
  upload,
  onConfirm,
  onClose,
}: PhotoCaptureProps): ReactElement {
  const { t } = useTranslation();
  const capture = usePhotoCapture();
  const { photo, pickPhoto } = capture;
  const header = <ScreenHeader title={t(`camera.subjects.${subject}.title`)} backIcon="close" />;
  usePreventRemove(true, onClose);

  function retakePhoto(): void {
    upload?.clearError();
    capture.discardPhoto();
  }

  if (!photo) {
    return (
      <Screen
        width="form"
        header={header}
        footer={
          <Button
            label={t('camera.pickPhoto')}
            variant="text"
            icon={Images}
            onPress={pickPhoto.run}
          />
        }
      >
        <ErrorBanner error={pickPhoto.error} />
        <CameraPermissionGate deniedMessage={t('camera.deniedMessage')}>
          <PhotoViewfinder subject={subject} capture={capture} />
        </CameraPermissionGate>
      </Screen>
    );
  }
  return (
    <Screen
      width="form"
      header={header}
      footer={
        <Button
          label={t('camera.retake')}
          variant="text"
          isDisabled={upload?.isPending}
          onPress={retakePhoto}
        />
      }
    >
      <ErrorBanner error={upload?.error ?? null} />
      <PhotoFrame>
        <Image
          accessible
          aria-label={t('camera.preview')}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      <Text variant="bodyLarge" align="center">
        {t('camera.reviewHint')}
      </Text>
      <Button
        label={
          upload?.isPending
            ? t('register.photos.uploading', { percent: upload.percent })
            : t('camera.usePhoto')
        }
        isLoading={upload?.isPending}
        onPress={() => onConfirm(photo)}
      />
    </Screen>
  );
}
