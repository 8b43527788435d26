import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../../domain/isoDate';
import { Badge, ListCard, ListRow } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Sale } from '../../../services/api/schema.generated';
import { capitalizeText } from '../../../shared/formatting/capitalizeText';
import { SALE_METHOD_ICONS, SALE_STATUS_TONES } from '../../elements/saleDisplay';

function OutcomeRow({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { status, declineReason, paidAt } = sale;

  if (paidAt) {
    return (
      <ListRow
        icon={Check}
        title={t(status === 'approved' ? 'sales.detail.event.approved' : 'sales.detail.event.paid')}
        subtitle={formatRelativeDateTime(paidAt)}
      />
    );
  }
  return (
    <ListRow
      icon={status === 'pending' ? Clock : X}
      tone={SALE_STATUS_TONES[status]}
      title={t(`sales.detail.event.${status}`)}
      subtitle={declineReason ? t(`charge.declines.${declineReason}.reason`) : undefined}
    />
  );
}

function SettlementRow({
  settlementId,
  settlementDate,
}: {
  settlementId: string | null;
  settlementDate: IsoDate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const subtitle = capitalizeText(formatDate(settlementDate, 'weekdayDayMonth'));

  if (settlementId) {
    return (
      <ListRow
        icon={Wallet}
        tone="success"
        title={t('sales.detail.deposited')}
        subtitle={subtitle}
        hasChevron
        onPress={() => navigation.navigate('Settlement', { settlementId })}
      />
    );
  }
  return (
    <ListRow
      icon={CalendarClock}
      title={t('sales.detail.deposit')}
      subtitle={subtitle}
      trailing={<Badge label={t('sales.detail.expected')} tone="warning" />}
      hasChevron
      onPress={() => navigation.navigate('UpcomingSettlement', { settlementDate })}
    />
  );
}

export function SaleTimeline({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useNavigation();
  const { refundStatus, refundedAt, settlementId, settlementDate, returnMovementId } = sale;

  return (
    <ListCard>
      {sale.charge && (
        <ListRow
          icon={SALE_METHOD_ICONS[sale.method]}
          title={t('sales.detail.event.created')}
          subtitle={formatRelativeDateTime(sale.createdAt)}
        />
      )}
      <OutcomeRow sale={sale} />
      {refundStatus === 'pending' && (
        <ListRow icon={Undo2} tone="warning" title={t('sales.detail.event.refundPending')} />
      )}
      {refundStatus === 'failed' && (
        <ListRow icon={Undo2} tone="error" title={t('sales.detail.event.refundFailed')} />
      )}
      {refundedAt && (
        <ListRow
          icon={Undo2}
          tone="neutral"
          title={t('sales.detail.event.refunded')}
          subtitle={formatRelativeDateTime(refundedAt)}
        />
      )}
      {settlementDate && !refundedAt && (
        <SettlementRow settlementId={settlementId} settlementDate={settlementDate} />
      )}
      {returnMovementId && (
        <ListRow
          icon={Undo2}
          tone="neutral"
          title={t('sales.detail.event.returned')}
          subtitle={t('sales.detail.returnedFromBalance')}
          hasChevron
          onPress={() => navigation.navigate('MovementReceipt', { movementId: returnMovementId })}
        />
      )}
    </ListCard>
  );
}
