import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Sale } from '../../../services/api/schema.generated';
import { SALE_STATUS_TONES } from '../../elements/saleDisplay';

/** Portuguese weekday names are lowercase. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function SaleTimeline({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDateTime } = useFormatters();
  const { status, declineReason, paidAt, refundedAt, settlementDate } = sale;
  const isSettled = sale.settlementId !== null;

  return (
    <ListCard>
      {paidAt ? (
        <ListRow
          icon={Check}
          title={t(sale.charge ? 'sales.detail.event.paid' : 'sales.detail.event.approved')}
          subtitle={formatRelativeDateTime(paidAt)}
        />
      ) : (
        <ListRow
          icon={status === 'pending' ? Clock : X}
          tone={SALE_STATUS_TONES[status]}
          title={t(`sales.detail.event.${status}`)}
          subtitle={declineReason ? t(`charge.declines.${declineReason}.reason`) : undefined}
        />
      )}
      {refundedAt && (
        <ListRow
          icon={Undo2}
          tone="neutral"
          title={t('sales.detail.event.refunded')}
          subtitle={formatRelativeDateTime(refundedAt)}
        />
      )}
      {settlementDate && status !== 'refunded' && (
        <ListRow
          icon={isSettled ? Wallet : CalendarClock}
          tone={isSettled ? 'success' : 'accent'}
          title={t(isSettled ? 'sales.detail.deposited' : 'sales.detail.deposit')}
          subtitle={capitalizeText(formatDate(settlementDate, 'weekdayDayMonth'))}
          trailing={!isSettled && <Badge label={t('sales.detail.expected')} tone="warning" />}
        />
      )}
    </ListCard>
  );
}
