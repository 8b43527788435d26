import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PageTitle,
  ResultMark,
  Screen,
  useAnnouncement,
} from '../../../design-system';
import { useIsApplicationDeletable } from '../../../hooks/security/useAccountDeletion';
import { useMerchant, useMerchantQuery } from '../../../hooks/session/useMerchant';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { RecoveryAlertBanner } from '../../elements/RecoveryAlertBanner';
import { RejectReasonBanner } from '../../elements/RejectReasonBanner';
import { ReviewTimeline } from '../../elements/ReviewTimeline';
import { SignOutHeader } from '../../elements/SignOutHeader';

const VIEW_BY_STATUS = {
  draft: { name: 'draft', illustration: 'empty', nextRoute: 'ApplicationPhotos' },
  pending_review: { name: 'underReview', illustration: 'underReview', nextRoute: null },
  rejected: { name: 'rejected', illustration: 'rejected', nextRoute: 'ApplicationReview' },
  active: { name: 'approved', illustration: null, nextRoute: 'CreatePin' },
  blocked: { name: 'blocked', illustration: 'locked', nextRoute: null },
  deleted: { name: 'blocked', illustration: 'locked', nextRoute: null },
} as const;

export function StatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useMerchant();
  const { refetch } = useMerchantQuery();
  const isDeletable = useIsApplicationDeletable();
  const view = VIEW_BY_STATUS[status];
  const title = t(`status.${view.name}.title`);
  const message = t(`status.${view.name}.message`);
  useAnnouncement(title);

  useEffect(() => {
    if (status === 'draft') {
      navigation.navigate('ApplicationPhotos');
    }
  }, [status, navigation]);

  return (
    <Screen
      isCentered
      width="form"
      banner={<OfflineBanner />}
      header={<SignOutHeader title={t('status.title')} />}
      footer={
        <>
          {view.nextRoute && (
            <Button
              label={t(`status.${view.name}.action`)}
              onPress={() => navigation.navigate(view.nextRoute)}
            />
          )}
          {isDeletable && (
            <Button
              label={t('deletion.title')}
              variant="danger"
              onPress={() => navigation.navigate('DeleteApplication')}
            />
          )}
        </>
      }
      onRefresh={refetch}
    >
      <RecoveryAlertBanner />
      {view.illustration ? (
        <EmptyState illustration={view.illustration} title={title} message={message} />
      ) : (
        <>
          <ResultMark status="success" />
          <PageTitle title={title} description={message} align="center" />
        </>
      )}
      <RejectReasonBanner />
      {(status === 'pending_review' || status === 'active') && (
        <ReviewTimeline
          isApproved={status === 'active'}
          sentTitle={t('status.timeline.sent')}
          nextTitle={t('status.timeline.next')}
          nextIcon={Store}
        />
      )}
    </Screen>
  );
}
