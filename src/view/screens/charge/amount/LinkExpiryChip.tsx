import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DEFAULT_LINK_EXPIRY_DAYS,
  MAX_LINK_EXPIRY_DAYS,
  MIN_LINK_EXPIRY_DAYS,
} from '../../../../../domain/chargeLimits';
import { addDays, getBusinessDate } from '../../../../../domain/isoDate';
import { Chip, OptionSheet } from '../../../../design-system';
import { useFormatters } from '../../../../hooks/useFormatters';

const DAY_COUNTS = Array.from(
  { length: MAX_LINK_EXPIRY_DAYS - MIN_LINK_EXPIRY_DAYS + 1 },
  (_, index) => MIN_LINK_EXPIRY_DAYS + index,
);

interface LinkExpiryChipProps {
  expiresInDays?: number;
  onChange: (expiresInDays: number) => void;
}

export function LinkExpiryChip({
  expiresInDays = DEFAULT_LINK_EXPIRY_DAYS,
  onChange,
}: LinkExpiryChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = getBusinessDate(new Date());

  return (
    <>
      <Chip
        isDropdown
        icon={CalendarClock}
        label={t('charge.linkExpiry.chip', { count: expiresInDays })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          isOpen
          isHeightLimited
          onClose={() => setIsSheetOpen(false)}
          title={t('charge.linkExpiry.question')}
          closeLabel={t('common.close')}
          options={DAY_COUNTS.map(count => ({
            value: count,
            label: t('charge.dayCount', { count }),
            description: t('charge.linkExpiry.until', {
              date: formatDate(addDays(today, count), 'weekdayDayMonth'),
            }),
          }))}
          value={expiresInDays}
          onChange={onChange}
        />
      )}
    </>
  );
}
