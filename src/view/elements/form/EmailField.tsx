import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../FormField';

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormField
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
