import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../FormField';

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output> & {
    autoComplete: 'current-password' | 'new-password';
  },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      icon={Lock}
      secureToggle={{ showLabel: t('signIn.showPassword'), hideLabel: t('signIn.hidePassword') }}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
