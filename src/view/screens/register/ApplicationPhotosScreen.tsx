import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note } from '../../../design-system';
import { DocumentCapture } from './DocumentCapture';
import { StepScreen } from './StepScreen';

export function ApplicationPhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DocumentCapture>
      {(documentList, isComplete) => (
        <StepScreen
          step="photos"
          hasProgress
          footer={
            <Button
              label={t('common.continue')}
              isDisabled={!isComplete}
              disabledReason={t('errors.documents_missing')}
              onPress={() => navigation.navigate('ApplicationReview')}
            />
          }
        >
          {documentList}
          <Note icon={Lightbulb} align="center">
            {t('register.photos.tip')}
          </Note>
        </StepScreen>
      )}
    </DocumentCapture>
  );
}
