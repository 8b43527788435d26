import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Banner, Button, Screen } from '../../../../design-system';
import { useSale } from '../../../../hooks/sales/useSale';
import { useMerchant } from '../../../../hooks/session/useMerchant';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useResultVibration } from '../../../../hooks/useResultVibration';
import type { Sale } from '../../../../services/api/schema.generated';
import { BackToHomeButton } from '../../../elements/BackToHomeButton';
import { OfflineBanner } from '../../../elements/OfflineBanner';
import { ReceiptCard } from '../../../elements/ReceiptCard';
import { ScreenHeader } from '../../../elements/ScreenHeader';
import { ShareReceiptButton } from '../../../elements/ShareReceiptButton';
import { SalePlaceholderScreen } from '../SalePlaceholderScreen';
import { buildSaleReceipt } from './buildSaleReceipt';
import { useRestartCharge } from './useRestartCharge';

function NextChargeActions({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { isLoading, startNewSale, repeatCharge } = useRestartCharge(sale);
  const { declineReason } = sale;
  const retryLabel =
    declineReason === 'processing_error' ? t('common.retry') : t('charge.receipt.tryAnotherCard');

  return (
    <>
      {declineReason && (
        <Banner
          tone="neutral"
          icon={Info}
          title={t('charge.receipt.notCharged')}
          message={t(`charge.declines.${declineReason}.advice`)}
        />
      )}
      <Button
        label={declineReason ? retryLabel : t('charge.receipt.newSale')}
        isLoading={isLoading}
        onPress={declineReason ? repeatCharge : startNewSale}
      />
      <BackToHomeButton />
    </>
  );
}

export function SaleReceipt({ sale, isNewSale }: { sale: Sale; isNewSale: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const merchant = useMerchant();
  const cardRef = useRef<View>(null);
  const receipt = buildSaleReceipt(sale, merchant, t, formatters);
  const isShareable = !isNewSale || sale.status !== 'declined';
  useResultVibration(isNewSale ? receipt.status : undefined);

  return (
    <Screen
      width="form"
      banner={<OfflineBanner />}
      header={isNewSale ? undefined : <ScreenHeader title={t('receipt.title')} />}
      footer={
        <>
          {isShareable && (
            <ShareReceiptButton
              receipt={receipt}
              cardRef={cardRef}
              variant={isNewSale ? 'outline' : 'primary'}
            />
          )}
          {isNewSale && <NextChargeActions sale={sale} />}
        </>
      }
    >
      <ReceiptCard ref={cardRef} receipt={receipt} />
    </Screen>
  );
}

type SaleReceiptScreenProps = StaticScreenProps<{
  saleId: string;
  /** True at the end of a charge, and absent when the receipt is opened from the sale. */
  isNewSale?: boolean;
}>;

export function SaleReceiptScreen({ route }: SaleReceiptScreenProps): ReactElement {
  const { saleId, isNewSale = false } = route.params;
  const { t } = useTranslation();
  const saleQuery = useSale(saleId);

  if (!saleQuery.data) {
    return <SalePlaceholderScreen title={t('receipt.title')} query={saleQuery} />;
  }
  return <SaleReceipt sale={saleQuery.data} isNewSale={isNewSale} />;
}
