import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, CoinMark, PageTitle, Screen } from '../../../design-system';
import { useSignIn } from '../../../hooks/session/useSignIn';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { ForgotPasswordButton } from '../../elements/ForgotPasswordButton';
import { EmailField } from '../../elements/form/EmailField';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { PasswordField } from '../../elements/form/PasswordField';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { createSignInSchema } from './signInSchema';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const hasSessionExpired = useAppSelector(state => state.session.status === 'expired');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials => signIn.run(credentials));

  return (
    <Screen
      width="form"
      banner={<OfflineBanner />}
      header={<ScreenHeader title={t('signIn.title')} trailing={<CoinMark size={36} />} />}
      footer={
        <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
      }
    >
      <PageTitle title={t('signIn.heading')} description={t('signIn.description')} />
      {hasSessionExpired && !signIn.error && (
        <Banner tone="warning" icon={Clock} title={t('errors.unauthorized')} />
      )}
      <ErrorBanner error={signIn.error} />
      <Card gap="lg">
        <EmailField
          control={control}
          name="email"
          label={t('signIn.email')}
          textContentType="username"
          {...getNextFieldProps(() => setFocus('password'))}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <ForgotPasswordButton />
    </Screen>
  );
}
