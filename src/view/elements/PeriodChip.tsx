import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../domain/isoDate';
import { getPresetRange, PERIOD_PRESETS, type PeriodFilter } from '../../../domain/periods';
import { Chip, OptionSheet } from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';
import { DateRangeSheet } from './DateRangeSheet';

const OPTIONS = [...PERIOD_PRESETS, 'allTime', 'custom'] as const;
type PeriodOption = (typeof OPTIONS)[number];

interface PeriodChipProps {
  value: PeriodFilter;
  onChange(value: PeriodFilter): void;
}

/** Selects a preset, all time or a custom range. The value is a list's query parameters. */
export function PeriodChip({ value, onChange }: PeriodChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'options' | 'range' | null>(null);
  const { period, startDate, endDate } = value;
  const customRange = startDate && endDate ? { startDate, endDate } : undefined;
  const label = customRange
    ? t('period.range', {
        start: formatDate(customRange.startDate, 'numericDayMonth'),
        end: formatDate(customRange.endDate, 'numericDayMonth'),
      })
    : t(`period.${period ?? 'title'}`);

  function selectOption(option: PeriodOption): void {
    if (option === 'custom') {
      setOpenSheet('range');
      return;
    }
    onChange(option === 'allTime' ? {} : { period: option });
  }

  return (
    <>
      <Chip
        isDropdown
        isSelected={Boolean(period ?? customRange)}
        label={label}
        onPress={() => setOpenSheet('options')}
      />
      <OptionSheet
        isOpen={openSheet === 'options'}
        onClose={() => setOpenSheet(null)}
        title={t('period.title')}
        closeLabel={t('common.close')}
        options={OPTIONS.map(option => ({ value: option, label: t(`period.${option}`) }))}
        value={customRange ? 'custom' : (period ?? 'allTime')}
        onChange={selectOption}
      />
      {openSheet === 'range' && (
        <DateRangeSheet
          initialRange={
            customRange ?? getPresetRange(period ?? 'thisMonth', getBusinessDate(new Date()))
          }
          onConfirm={range => {
            setOpenSheet(null);
            onChange(range);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
