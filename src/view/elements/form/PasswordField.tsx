import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../../domain/password';
import { FormField, type FormFieldProps } from '../FormField';

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output> & {
    autoComplete: 'current-password' | 'new-password';
  },
): ReactElement {
  const { t } = useTranslation();
  const isNewPassword = fieldProps.autoComplete === 'new-password';
  return (
    <FormField
      icon={Lock}
      hint={
        isNewPassword ? t('security.password.hint', { minLength: MIN_PASSWORD_LENGTH }) : undefined
      }
      secureToggle={{ showLabel: t('signIn.showPassword'), hideLabel: t('signIn.hidePassword') }}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
