import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { IsoDate } from '../../../../domain/isoDate';
import { IconButton, TextField } from '../../../design-system';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { getLanguageOfLocale, LOCALE_BY_LANGUAGE } from '../../../shared/i18n/language';
import type { FormFieldProps } from '../FormField';
import { formatDateInput, parseDateInput } from './fieldInput';
import { createDateRule } from './fieldRules';
import { getNumberPadButtonLabel } from './getNumberPadButtonLabel';

interface DateFieldProps<Values extends FieldValues, Output> extends Omit<
  FormFieldProps<Values, Output>,
  'formatText' | 'onBlur'
> {
  /** The range limits the picker only. The form's rule must check a typed date. */
  minimumDate: IsoDate;
  maximumDate: IsoDate;
}

/** A date that is typed or picked. The form's value is `YYYY-MM-DD` once the date is complete. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  maximumDate,
  ...textFieldProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { t, i18n } = useTranslation();
  const { datePicker } = useDeviceServices();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const language = getLanguageOfLocale(i18n.language);
  const text = formatDateInput(field.value, language);

  function getInitialDate(): IsoDate {
    const date = createDateRule(t).safeParse(field.value).data;
    return date && date >= minimumDate && date <= maximumDate ? date : maximumDate;
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: IsoDate): void {
    setIsPickerOpen(false);
    field.onChange(date);
    field.onBlur();
  }

  return (
    <>
      <TextField
        {...textFieldProps}
        ref={field.ref}
        inputAccessoryViewButtonLabel={getNumberPadButtonLabel(textFieldProps, t)}
        icon={Calendar}
        inputMode="numeric"
        placeholder={t('register.date.placeholder')}
        value={text}
        onChangeText={nextText => field.onChange(parseDateInput(nextText, text, language))}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
        trailing={
          <IconButton
            icon={ChevronDown}
            label={t('register.date.openPicker')}
            onPress={openPicker}
          />
        }
      />
      {isPickerOpen && (
        <datePicker.Dialog
          initialDate={getInitialDate()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={LOCALE_BY_LANGUAGE[language]}
          title={textFieldProps.label}
          confirmLabel={t('register.date.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
