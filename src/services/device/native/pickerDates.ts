import type { DatePickerDialogProps } from '../types';

interface PickerRange {
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Returns noon in the phone's time zone: midnight did not exist on days when summer time began. */
export function parsePickerDate(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

export function formatPickerDate(date: Date): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}

export function getPickerRange({ minimumDate, maximumDate }: DatePickerDialogProps): PickerRange {
  return {
    minimumDate: minimumDate ? parsePickerDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parsePickerDate(maximumDate) : undefined,
  };
}
