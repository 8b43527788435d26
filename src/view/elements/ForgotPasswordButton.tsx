import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design-system';

export function ForgotPasswordButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('signIn.forgotPassword')}
      variant="text"
      onPress={() => navigation.navigate('ForgotCredentials')}
    />
  );
}
