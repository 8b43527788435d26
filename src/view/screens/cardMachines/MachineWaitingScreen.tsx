import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, useAnnouncement } from '../../../design-system';
import { useMachineSale } from '../../../hooks/cardMachines/useMachineSale';
import type { Sale } from '../../../services/api/schema.generated';
import { BackToHomeButton } from '../../elements/BackToHomeButton';
import { useRestartCharge } from '../charge/receipt/useRestartCharge';
import { SalePlaceholderScreen } from '../charge/SalePlaceholderScreen';
import { MachineWaitingView } from './MachineWaitingView';

interface UnpaidSaleViewProps {
  sale: Sale;
  status: 'canceled' | 'expired';
}

function UnpaidSaleView({ sale, status }: UnpaidSaleViewProps): ReactElement {
  const { t } = useTranslation();
  const { isLoading, startNewSale } = useRestartCharge(sale);
  const title = t(`sales.detail.event.${status}`);
  useAnnouncement(title);

  return (
    <Screen
      width="form"
      isCentered
      footer={
        <>
          <Button
            label={t('charge.receipt.newSale')}
            isLoading={isLoading}
            onPress={startNewSale}
          />
          <BackToHomeButton />
        </>
      }
    >
      <EmptyState illustration={status} title={title} message={t(`cardMachine.${status}`)} />
    </Screen>
  );
}

export function MachineWaitingScreen({
  route,
}: StaticScreenProps<{ saleId: string }>): ReactElement {
  const { t } = useTranslation();
  const { saleQuery, cancellation } = useMachineSale(route.params.saleId);
  const sale = saleQuery.data;

  if (!sale) {
    return <SalePlaceholderScreen title={t('sales.method.machine')} query={saleQuery} />;
  }
  if (sale.status === 'canceled' || sale.status === 'expired') {
    return <UnpaidSaleView sale={sale} status={sale.status} />;
  }
  return <MachineWaitingView sale={sale} cancellation={cancellation} />;
}
