import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate, type IsoDate } from '../../../domain/isoDate';
import type { DateRange } from '../../../domain/periods';
import { Button, DividedList, ListRow, Sheet } from '../../design-system';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatters } from '../../hooks/useFormatters';
import { getLanguageOfLocale, LOCALE_BY_LANGUAGE } from '../../shared/i18n/language';

const BOUNDS = ['startDate', 'endDate'] as const;

interface DateRangeSheetProps {
  initialRange: DateRange;
  onConfirm(range: DateRange): void;
  onClose(): void;
}

/** Moves the other bound too when `date` passes it, so the range is never inverted. */
function setBound(range: DateRange, bound: keyof DateRange, date: IsoDate): DateRange {
  const nextRange = { ...range, [bound]: date };
  return nextRange.startDate <= nextRange.endDate ? nextRange : { startDate: date, endDate: date };
}

/** Open while mounted. */
export function DateRangeSheet({
  initialRange,
  onConfirm,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { datePicker } = useDeviceServices();
  const [range, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  return (
    <>
      <Sheet isOpen onClose={onClose} title={t('period.custom')} closeLabel={t('common.close')}>
        <DividedList>
          {BOUNDS.map(bound => (
            <ListRow
              key={bound}
              icon={CalendarDays}
              title={t(`period.${bound}`)}
              subtitle={formatDate(range[bound], 'long')}
              hasChevron
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </DividedList>
        <Button label={t('period.apply')} onPress={() => onConfirm(range)} />
      </Sheet>
      {editedBound && (
        <datePicker.Dialog
          title={t(`period.${editedBound}`)}
          initialDate={range[editedBound]}
          maximumDate={getBusinessDate(new Date())}
          locale={LOCALE_BY_LANGUAGE[getLanguageOfLocale(i18n.language)]}
          confirmLabel={t('period.confirmDate')}
          cancelLabel={t('common.cancel')}
          onConfirm={date => {
            setEditedBound(null);
            setRange(setBound(range, editedBound, date));
          }}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
