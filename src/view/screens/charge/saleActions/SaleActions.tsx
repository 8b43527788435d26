import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPixReturnPeriodOpen } from '../../../../../domain/pixReturns';
import { Button } from '../../../../design-system';
import { isOpenChargeSale } from '../../../../hooks/charge/openChargeOperation';
import { useStartPixReturn } from '../../../../hooks/pix/useStartPixReturn';
import type { Sale } from '../../../../services/api/schema.generated';
import { OnlineButton } from '../../../elements/OnlineButton';
import { SALE_METHOD_ICONS } from '../../../elements/saleDisplay';

interface SaleProps {
  sale: Sale;
}

function ReopenChargeButton({ sale }: SaleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const icon = SALE_METHOD_ICONS[sale.method];
  const params = { saleId: sale.id };
  if (isOpenChargeSale(sale)) {
    return (
      <Button
        icon={icon}
        label={t(`openCharge.${sale.method}.view`)}
        onPress={() => navigation.navigate('OpenCharge', params)}
      />
    );
  }
  return (
    <Button
      icon={icon}
      label={t('openCharge.viewMachineSale')}
      onPress={() => navigation.navigate('MachineWaiting', params)}
    />
  );
}

function RefundButton({ sale }: SaleProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (sale.settlementId || sale.status === 'refunded') {
    return null;
  }
  return (
    <OnlineButton
      label={t('refund.title')}
      variant="danger"
      isDisabled={sale.refundStatus === 'pending'}
      disabledReason={t('errors.refund_already_requested')}
      onPress={() => navigation.navigate('Refund', { sale })}
    />
  );
}

function PixReturnButton({ sale }: SaleProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startPixReturn = useStartPixReturn();
  const { returnMovementId: movementId } = sale;
  if (movementId) {
    return (
      <Button
        label={t('refund.viewPixReturn')}
        variant="text"
        onPress={() => navigation.navigate('MovementReceipt', { movementId })}
      />
    );
  }
  if (!isPixReturnPeriodOpen(new Date(sale.occurredAt), new Date())) {
    return null;
  }
  return (
    <OnlineButton
      label={t('refund.returnPix')}
      variant="danger"
      onPress={() => startPixReturn(sale)}
    />
  );
}

export function hasSaleActions({ paidAt, status, charge }: Sale): boolean {
  return paidAt !== null || (status === 'pending' && charge !== null);
}

/** The footer of a sale's detail, for a sale that passes `hasSaleActions`. */
export function SaleActions({ sale }: SaleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!sale.paidAt) {
    return <ReopenChargeButton sale={sale} />;
  }
  return (
    <>
      <Button
        icon={ReceiptText}
        label={t('sales.detail.viewReceipt')}
        onPress={() => navigation.navigate('SaleReceipt', { saleId: sale.id })}
      />
      {sale.method === 'pix' ? <PixReturnButton sale={sale} /> : <RefundButton sale={sale} />}
    </>
  );
}
