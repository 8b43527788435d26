import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Spinner, useAnnouncement } from '../../../design-system';
import { useMachineSale } from '../../../hooks/cardMachines/useMachineSale';
import type { Sale } from '../../../services/api/schema.generated';
import { BackToHomeButton } from '../../elements/BackToHomeButton';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { useRestartCharge } from '../charge/receipt/useRestartCharge';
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
      <EmptyState illustration="cardMachine" title={title} message={t(`cardMachine.${status}`)} />
    </Screen>
  );
}

export function MachineWaitingScreen({
  route,
}: StaticScreenProps<{ saleId: string }>): ReactElement {
  const { t } = useTranslation();
  const { saleQuery, cancellation } = useMachineSale(route.params.saleId);
  const { data: sale, error, refetch } = saleQuery;

  if (!sale) {
    return (
      <Screen width="form" isCentered header={<ScreenHeader title={t('sales.method.machine')} />}>
        {error ? (
          <QueryError error={error} onRetry={refetch} />
        ) : (
          <Spinner label={t('common.loading')} />
        )}
      </Screen>
    );
  }
  if (sale.status === 'canceled' || sale.status === 'expired') {
    return <UnpaidSaleView sale={sale} status={sale.status} />;
  }
  return <MachineWaitingView sale={sale} cancellation={cancellation} />;
}
