import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerDialogProps } from '../types';
import { formatPickerDate, getPickerRange, parsePickerDate } from './pickerDates';

/** Opens the system dialog once. The library's component would reset it on every render. */
export function DatePickerDialog(props: DatePickerDialogProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatPickerDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerRange(props),
      mode: 'date',
      value: parsePickerDate(props.initialDate),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
