import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  PageTitle,
  ResultMark,
  Screen,
  useAnnouncement,
} from '../../../design-system';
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
      <Column align="center">
        <ResultMark status="success" />
      </Column>
      <PageTitle
        title={t('deletion.done.title')}
        description={t('deletion.done.description')}
        align="center"
      />
    </Screen>
  );
}
