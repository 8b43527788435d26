import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Note, Screen, showToast } from '../../../design-system';
import { useChangePassword } from '../../../hooks/security/useChangePassword';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { ForgotPasswordButton } from '../../elements/ForgotPasswordButton';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { PasswordField } from '../../elements/form/PasswordField';
import { useWrongPasswordError } from '../../elements/form/useWrongPasswordError';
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
  const otherError = useWrongPasswordError(changePassword.error, setError, 'currentPassword');

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('security.password.title')} />}
      footer={
        <OnlineButton
          label={t('security.password.submit')}
          isLoading={changePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <ErrorBanner error={otherError} />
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
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Note icon={Smartphone} align="center">
        {t('security.password.signOutNote')}
      </Note>
      <ForgotPasswordButton />
    </Screen>
  );
}
