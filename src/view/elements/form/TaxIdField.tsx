import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TaxType } from '../../../../domain/identity';
import { FormField, type FormFieldProps } from '../FormField';
import { formatTaxIdInput } from './fieldInput';

const PLACEHOLDERS: Record<TaxType, string> = { CPF: '000.000.000-00', CNPJ: '00.000.000/0000-00' };

/** Takes a CPF or a CNPJ unless `taxType` names one. A CNPJ may contain letters. */
export function TaxIdField<Values extends FieldValues, Output>({
  taxType,
  ...fieldProps
}: FormFieldProps<Values, Output> & { taxType?: TaxType }): ReactElement {
  return (
    <FormField
      icon={IdCard}
      placeholder={taxType && PLACEHOLDERS[taxType]}
      inputMode={taxType === 'CPF' ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      formatText={text => formatTaxIdInput(text, taxType)}
      {...fieldProps}
    />
  );
}
