import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../../domain/isoDate';
import { getFilterRange } from '../../../../domain/periods';
import { Header, IconButton } from '../../../design-system';
import type { SaleFilterState } from '../../../hooks/sales/useSaleFilter';
import { useDateRangeFormatter } from '../../../hooks/useDateRangeFormatter';
import { exportSales } from '../../../services/api/sales';
import { ExportButton } from '../../elements/ExportButton';

export function SalesHeader({
  filter,
  searchText,
  updateSelection,
  isExportable,
}: SaleFilterState & { isExportable: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const range = getFilterRange(filter, getBusinessDate(new Date()));
  const isSearchOpen = searchText !== undefined;
  const baseName = [t('sales.fileName'), range?.startDate, range?.endDate]
    .filter(Boolean)
    .join('_');

  return (
    <Header
      title={t('tabs.sales')}
      subtitle={range ? formatDateRange(range) : t('period.unbounded')}
      trailing={
        <>
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={t(isSearchOpen ? 'sales.search.close' : 'sales.search.open')}
            onPress={() => updateSelection({ searchText: isSearchOpen ? undefined : '' })}
          />
          <ExportButton
            label={t('sales.export')}
            isDisabled={!isExportable}
            file={{ baseName, format: 'csv', downloadContent: () => exportSales(filter) }}
          />
        </>
      }
    />
  );
}
