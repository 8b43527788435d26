import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplicationAction } from '../../../hooks/registration/useApplicationAction';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { submitApplication } from '../../../services/api/registration';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { RejectReasonBanner } from '../../elements/RejectReasonBanner';
import { ApplicationSummary } from './ApplicationSummary';
import { DocumentCapture } from './DocumentCapture';
import { StepScreen } from './StepScreen';
import { findFieldRefusal } from './useApplicationForm';

export function ApplicationReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDeviceServices();
  const { status } = useMerchant();
  // The camera left the ID photos in the cache directory.
  const submit = useApplicationAction(submitApplication, () => files.clearCache());

  useEffect(() => {
    const refusal = findFieldRefusal(submit.error);
    if (refusal) {
      navigation.navigate('ApplicationEdit', { section: refusal.section, refusal });
    }
  }, [submit.error, navigation]);

  return (
    <DocumentCapture>
      {(documentList, isComplete) => (
        <StepScreen
          step="review"
          hasProgress={status === 'draft'}
          footer={
            <>
              <ErrorBanner error={findFieldRefusal(submit.error) ? null : submit.error} />
              <OnlineButton
                label={t('register.review.submit')}
                isDisabled={!isComplete}
                disabledReason={t('errors.documents_missing')}
                isLoading={submit.isPending}
                onPress={submit.run}
              />
            </>
          }
        >
          <RejectReasonBanner />
          <ApplicationSummary />
          {documentList}
        </StepScreen>
      )}
    </DocumentCapture>
  );
}
