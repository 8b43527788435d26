import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../design-system';
import type { SaleStatus } from '../../services/api/schema.generated';
import { SALE_STATUS_TONES } from './saleDisplay';

export function SaleStatusBadge({ status }: { status: SaleStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`sales.status.${status}`)} tone={SALE_STATUS_TONES[status]} />;
}
