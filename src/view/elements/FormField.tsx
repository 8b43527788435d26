import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../design-system';
import { getNumberPadButtonLabel } from './form/getNumberPadButtonLabel';

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites typed or pasted text, where a `mask` alone would drop part of it. */
  formatText?: (text: string) => string;
}

/** A `TextField` bound to a form. Error messages are shown as they are, so translate them first. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  formatText = text => text,
  onBlur,
  ...textFieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      inputAccessoryViewButtonLabel={getNumberPadButtonLabel(textFieldProps, t)}
      value={field.value}
      onChangeText={text => field.onChange(formatText(text))}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}
