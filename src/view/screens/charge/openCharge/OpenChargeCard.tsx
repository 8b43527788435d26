import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Badge,
  Card,
  Column,
  CopyField,
  DetailRow,
  EmptyState,
  Note,
  Row,
  Text,
  useAnnouncement,
  useIsCompactHeight,
} from '../../../../design-system';
import { getPayableCode, type OpenChargeSale } from '../../../../hooks/charge/openChargeOperation';
import { useChargeTexts } from '../../../../hooks/charge/useChargeTexts';
import { useCopyText } from '../../../../hooks/useCopyText';
import { useFormatters } from '../../../../hooks/useFormatters';
import { QrCode, QrCodePlaceholder } from '../../../elements/QrCode';
import { SALE_STATUS_TONES } from '../../../elements/saleDisplay';
import { formatBillLine } from '../../bills/billLineInput';

interface SaleProps {
  sale: OpenChargeSale;
}

function ChargeTotal({ sale }: SaleProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatInstallmentPlan } = useChargeTexts();
  const statusLabel = t(`sales.detail.event.${sale.status}`);
  const lastInstallment =
    sale.lastInstallmentCents !== sale.installmentCents &&
    t('charge.installments.last', { amount: formatMoney(sale.lastInstallmentCents) });
  useAnnouncement(statusLabel);

  return (
    <Column gap="xs">
      <Row justify="center">
        <Badge label={statusLabel} tone={SALE_STATUS_TONES[sale.status]} />
      </Row>
      <Amount align="center">{formatMoney(sale.buyerTotalCents)}</Amount>
      {sale.installments > 1 && (
        <Text variant="secondary" color="textSecondary" align="center">
          {[formatInstallmentPlan(sale), lastInstallment].filter(Boolean).join(' · ')}
        </Text>
      )}
    </Column>
  );
}

function ChargeTerms({ sale: { charge } }: SaleProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatRelativeDateTime } = useFormatters();
  if (!charge.dueDate || !charge.payerName) {
    return (
      <DetailRow
        label={t('openCharge.validUntil')}
        value={formatRelativeDateTime(charge.expiresAt)}
      />
    );
  }
  return (
    <Column>
      <DetailRow label={t('openCharge.dueDate')} value={formatRelativeDate(charge.dueDate)} />
      <DetailRow label={t('openCharge.payer')} value={charge.payerName} />
    </Column>
  );
}

function PaymentDetails({ sale }: SaleProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { method, charge } = sale;
  const code = getPayableCode(sale);
  if (!code) {
    return (
      <>
        <QrCodePlaceholder />
        <Note align="center">{t('openCharge.issuing')}</Note>
      </>
    );
  }
  return (
    <>
      <QrCode value={charge.url ?? code} />
      <CopyField
        value={method === 'slip' ? formatBillLine(code) : code.replace(/^https?:\/\//, '')}
        isMultiline={method === 'slip'}
        label={t(`openCharge.${method}.copy`)}
        onCopy={() => copyText(code, t(`openCharge.${method}.copied`))}
      />
      <ChargeTerms sale={sale} />
      {method === 'pix' && <Note icon={ShieldCheck}>{t('openCharge.pix.confirmation')}</Note>}
    </>
  );
}

function ClosedNotice({ sale: { method, status } }: SaleProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'declined') {
    return (
      <EmptyState
        illustration="error"
        title={t('openCharge.refusedTitle')}
        message={t('openCharge.refusedMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration={status === 'expired' ? 'expired' : 'canceled'}
      title={t(`openCharge.${method}.closedTitle`)}
      message={t('openCharge.closedMessage')}
    />
  );
}

/** The buyer scans this card, so it shows neither the net nor the fee. */
export function OpenChargeCard({ sale }: SaleProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  return (
    <Card>
      <Column gap={isCompactHeight ? 'sm' : 'lg'} paddingY={isCompactHeight ? undefined : 'sm'}>
        <ChargeTotal sale={sale} />
        {sale.status === 'pending' ? <PaymentDetails sale={sale} /> : <ClosedNotice sale={sale} />}
      </Column>
    </Card>
  );
}
