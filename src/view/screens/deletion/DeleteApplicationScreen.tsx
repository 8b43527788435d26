import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, Screen } from '../../../design-system';
import { useDeleteApplication } from '../../../hooks/security/useAccountDeletion';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { ForgotPasswordButton } from '../../elements/ForgotPasswordButton';
import { PasswordField } from '../../elements/form/PasswordField';
import { useWrongPasswordError } from '../../elements/form/useWrongPasswordError';
import { OnlineButton } from '../../elements/OnlineButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ConsequenceList } from './ConsequenceList';

/** Account deletion before approval. The password confirms it, since there is no PIN yet. */
export function DeleteApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteApplication = useDeleteApplication();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ password: z.string().min(1, t('signIn.missingPassword')) })),
    defaultValues: { password: '' },
  });
  const otherError = useWrongPasswordError(deleteApplication.error, setError, 'password');

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <>
          <ErrorBanner error={otherError} />
          <OnlineButton
            label={t('deletion.submit')}
            variant="destructive"
            isLoading={deleteApplication.isPending}
            onPress={handleSubmit(({ password }) => deleteApplication.run(password))}
          />
        </>
      }
    >
      <ConsequenceList subject="application" />
      <Card>
        <PasswordField
          control={control}
          name="password"
          label={t('deletion.password')}
          autoComplete="current-password"
          returnKeyType="done"
        />
      </Card>
      <ForgotPasswordButton />
    </Screen>
  );
}
