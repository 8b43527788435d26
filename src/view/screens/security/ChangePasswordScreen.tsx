import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../../domain/password';
import { Button, Card, Note, Screen, showToast } from '../../../design-system';
import { useChangePassword } from '../../../hooks/security/useChangePassword';
import { hasErrorCode } from '../../../services/api/ApiError';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { PasswordField } from '../../elements/form/PasswordField';
import { OnlineButton } from '../../elements/OnlineButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { createPasswordChangeSchema } from './passwordChangeSchema';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createPasswordChangeSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = useChangePassword(() => {
    showToast(t('security.password.changed'));
    navigation.navigate('Profile', undefined, { pop: true });
  });
  const submitForm = handleSubmit(request => changePassword.run(request));
  const { error, isPending } = changePassword;
  const isPasswordWrong = hasErrorCode(error, 'wrong_password');

  useEffect(() => {
    if (hasErrorCode(error, 'wrong_password')) {
      setError('currentPassword', { message: t('errors.wrong_password') }, { shouldFocus: true });
    }
  }, [error, setError, t]);

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('security.password.title')} />}
      footer={
        <OnlineButton
          label={t('security.password.submit')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      {!isPasswordWrong && <ErrorBanner error={error} />}
      <Card gap="lg">
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('security.password.current')}
          autoComplete="current-password"
          {...getNextFieldProps(() => setFocus('newPassword'))}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={t('security.password.new')}
          hint={t('security.password.hint', { minLength: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Note icon={Smartphone}>{t('security.password.signOutNote')}</Note>
      <Button
        label={t('signIn.forgotPassword')}
        variant="text"
        onPress={() => navigation.navigate('ForgotCredentials')}
      />
    </Screen>
  );
}
