import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TaxType } from '../../../../domain/identity';
import { FormField, type FormFieldProps } from '../FormField';
import { formatTaxIdInput } from './fieldInput';

/** Takes a CPF or a CNPJ unless `taxType` names one. A CNPJ may contain letters. */
export function TaxIdField<Values extends FieldValues, Output>({
  taxType,
  ...fieldProps
}: FormFieldProps<Values, Output> & { taxType?: TaxType }): ReactElement {
  return (
    <FormField
      icon={IdCard}
      inputMode={taxType === 'CPF' ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      formatText={text => formatTaxIdInput(text, taxType)}
      {...fieldProps}
    />
  );
}
