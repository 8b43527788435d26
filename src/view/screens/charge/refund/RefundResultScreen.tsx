import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button, Column, ResultCard, Screen, Text } from '../../../../design-system';
import { useMerchant } from '../../../../hooks/session/useMerchant';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useReplaceFlow } from '../../../../hooks/useReplaceFlow';
import { useResultVibration } from '../../../../hooks/useResultVibration';
import type { Sale } from '../../../../services/api/schema.generated';
import { BackToHomeButton } from '../../../elements/BackToHomeButton';
import { ReceiptCard } from '../../../elements/ReceiptCard';
import { ShareReceiptButton } from '../../../elements/ShareReceiptButton';
import { buildSaleReceipt } from '../receipt/buildSaleReceipt';

function CompletedRefund({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const receipt = buildSaleReceipt(sale, useMerchant(), t, useFormatters());
  return (
    <Screen
      width="form"
      footer={
        <>
          <ShareReceiptButton receipt={receipt} cardRef={cardRef} />
          <BackToHomeButton />
        </>
      }
    >
      <ReceiptCard ref={cardRef} receipt={receipt} />
    </Screen>
  );
}

function FailedRefund({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const replaceFlow = useReplaceFlow();
  return (
    <Screen
      width="form"
      footer={
        <>
          <Button
            label={t('common.retry')}
            onPress={() => replaceFlow({ name: 'Refund', params: { sale } })}
          />
          <BackToHomeButton />
        </>
      }
    >
      <ResultCard
        status="failure"
        title={t('refund.failedTitle')}
        amount={formatMoney(sale.buyerTotalCents)}
      >
        <Column paddingY="sm">
          <Text variant="bodyLarge" color="textSecondary" align="center">
            {t('refund.failedMessage')}
          </Text>
        </Column>
      </ResultCard>
    </Screen>
  );
}

export function RefundResultScreen({ route }: StaticScreenProps<{ sale: Sale }>): ReactElement {
  const { sale } = route.params;
  const isRefunded = sale.status === 'refunded';
  useResultVibration(isRefunded ? 'success' : 'failure');
  return isRefunded ? <CompletedRefund sale={sale} /> : <FailedRefund sale={sale} />;
}
