import type { StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../../design-system';
import {
  isOpenChargeSale,
  type OpenChargeSale,
} from '../../../../hooks/charge/openChargeOperation';
import { useSale } from '../../../../hooks/sales/useSale';
import { useMerchant } from '../../../../hooks/session/useMerchant';
import { BackToHomeButton } from '../../../elements/BackToHomeButton';
import { OfflineBanner } from '../../../elements/OfflineBanner';
import { ScreenHeader } from '../../../elements/ScreenHeader';
import { SaleReceipt } from '../receipt/SaleReceiptScreen';
import { useRestartCharge } from '../receipt/useRestartCharge';
import { SalePlaceholderScreen } from '../SalePlaceholderScreen';
import { CancelChargeButton } from './CancelChargeButton';
import { OpenChargeCard } from './OpenChargeCard';
import { ShareChargeButton } from './ShareChargeButton';

function ClosedChargeActions({ sale }: { sale: OpenChargeSale }): ReactElement {
  const { t } = useTranslation();
  const { isLoading, repeatCharge } = useRestartCharge(sale);
  return (
    <>
      <Button label={t('openCharge.chargeAgain')} isLoading={isLoading} onPress={repeatCharge} />
      <BackToHomeButton />
    </>
  );
}

function PendingChargeActions({ sale }: { sale: OpenChargeSale }): ReactElement {
  return (
    <>
      <ShareChargeButton sale={sale} />
      <CancelChargeButton sale={sale} />
    </>
  );
}

/** Follows a link, slip or Pix sale, and becomes its receipt when the payment is confirmed. */
export function OpenChargeScreen({ route }: StaticScreenProps<{ saleId: string }>): ReactElement {
  const { t } = useTranslation();
  const { tradeName, legalName } = useMerchant();
  const queryClient = useQueryClient();
  const saleQuery = useSale(route.params.saleId);
  const sale = saleQuery.data;
  const isClosed = sale !== undefined && sale.status !== 'pending';

  // An expiry sends no notification, so nothing else would refresh the lists under this screen.
  useEffect(() => {
    if (isClosed) {
      queryClient.invalidateQueries();
    }
  }, [isClosed, queryClient]);

  if (!sale) {
    return <SalePlaceholderScreen title={t('openCharge.title')} query={saleQuery} />;
  }
  if (sale.paidAt || !isOpenChargeSale(sale)) {
    return <SaleReceipt sale={sale} isNewSale />;
  }
  return (
    <Screen
      width="form"
      header={
        <ScreenHeader
          backIcon="close"
          title={t(`sales.method.${sale.method}`)}
          subtitle={sale.description ?? tradeName ?? legalName}
        />
      }
      banner={<OfflineBanner updatedAt={saleQuery.dataUpdatedAt} />}
      footer={isClosed ? <ClosedChargeActions sale={sale} /> : <PendingChargeActions sale={sale} />}
    >
      <OpenChargeCard sale={sale} />
    </Screen>
  );
}
