import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageTitle, ResultMark, Screen, useAnnouncement } from '../../../design-system';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { sessionEnded } from '../../../shared/redux/sessionSlice';

export function AccountDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('deletion.done.title'));
  return (
    <Screen
      width="form"
      isCentered
      footer={
        <Button
          label={t('deletion.done.dismiss')}
          onPress={() => dispatch(sessionEnded('signedOut'))}
        />
      }
    >
      <ResultMark status="success" />
      <PageTitle
        title={t('deletion.done.title')}
        description={t('deletion.done.description')}
        align="center"
      />
    </Screen>
  );
}
