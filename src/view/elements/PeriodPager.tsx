import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design-system';

interface PeriodPagerProps {
  /** The number of periods before the current one. */
  pageIndex: number;
  hasEarlierPeriod: boolean;
  onChange(pageIndex: number): void;
  children?: ReactNode;
}

/** The buttons for the previous and the next period, around `children`. The parent is a row. */
export function PeriodPager({
  pageIndex,
  hasEarlierPeriod,
  onChange,
  children,
}: PeriodPagerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('period.previous')}
        isDisabled={!hasEarlierPeriod}
        onPress={() => onChange(pageIndex + 1)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={t('period.next')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </>
  );
}
