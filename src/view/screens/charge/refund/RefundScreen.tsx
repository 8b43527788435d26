import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Banner,
  Card,
  DetailRow,
  Divider,
  ListRow,
  Screen,
  Text,
} from '../../../../design-system';
import { refundOperation } from '../../../../hooks/charge/refundOperation';
import { useSubmitPayment } from '../../../../hooks/payments/useSubmitPayment';
import { usePinPrompt } from '../../../../hooks/pin/usePinPrompt';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { Sale } from '../../../../services/api/schema.generated';
import { ErrorBanner } from '../../../elements/ErrorBanner';
import { OnlineButton } from '../../../elements/OnlineButton';
import { PinSheet } from '../../../elements/PinSheet';
import { formatCard, SALE_METHOD_ICONS } from '../../../elements/saleDisplay';
import { ScreenHeader } from '../../../elements/ScreenHeader';

function RefundSummary({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDateTime } = useFormatters();
  return (
    <>
      <Card>
        <Text variant="secondary" color="textSecondary">
          {t('refund.buyerTotal')}
        </Text>
        <Amount>{formatMoney(sale.buyerTotalCents)}</Amount>
        <Divider isDashed />
        <ListRow
          icon={SALE_METHOD_ICONS[sale.method]}
          title={formatCard(sale) ?? sale.charge?.payerName ?? t(`sales.method.${sale.method}`)}
          subtitle={[formatRelativeDateTime(sale.occurredAt), sale.description]
            .filter(Boolean)
            .join(' · ')}
        />
      </Card>
      <Card>
        <DetailRow label={t('refund.net')} value={formatMoney(sale.netCents)} />
        <DetailRow label={t('refund.waivedFee')} value={formatMoney(sale.feeCents)} />
      </Card>
    </>
  );
}

export function RefundScreen({ route }: StaticScreenProps<{ sale: Sale }>): ReactElement {
  const { sale } = route.params;
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(sale.buyerTotalCents);
  const submission = useSubmitPayment(refundOperation);
  const pinPrompt = usePinPrompt(submission);

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('refund.title')} subtitle={t('refund.subtitle')} />}
      footer={
        <>
          <ErrorBanner error={pinPrompt.requestError} />
          <OnlineButton
            label={t('refund.submit', { amount })}
            variant="destructive"
            onPress={pinPrompt.open}
          />
        </>
      }
    >
      <RefundSummary sale={sale} />
      <Banner
        tone="warning"
        icon={Info}
        title={t('refund.warningTitle')}
        message={t('refund.warningMessage')}
      />
      <PinSheet
        prompt={pinPrompt}
        subtitle={t('refund.summary', { amount })}
        onSubmit={pin =>
          submission.run({ saleId: sale.id, amountCents: sale.buyerTotalCents }, pin)
        }
      />
    </Screen>
  );
}
