import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../FormField';
import { formatPhoneInput } from './fieldInput';

export function PhoneField<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormField
      icon={Smartphone}
      placeholder="(00) 00000-0000"
      inputMode="tel"
      autoComplete="tel"
      formatText={formatPhoneInput}
      {...fieldProps}
    />
  );
}
