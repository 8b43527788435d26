import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../../../domain/isoDate';
import { getSettlementDate } from '../../../../../domain/saleMethods';
import {
  Column,
  ListCard,
  Row,
  StatPair,
  useIsCompactHeight,
  useIsLargeText,
} from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import type { DraftQuote } from '../../../../hooks/charge/useChargeQuote';
import { useFormatters } from '../../../../hooks/useFormatters';
import { InstallmentSheet } from './InstallmentSheet';
import { InstallmentsRow } from './InstallmentsRow';
import { PassThroughSwitch } from './PassThroughSwitch';

function QuoteTotals({ quote }: { quote: ChargeQuote }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();

  function getNetLabel(): string {
    if (isLargeText) {
      return t('sales.detail.net');
    }
    if (quote.method === 'link' || quote.method === 'slip') {
      return t('charge.amount.netAfterPayment');
    }
    const today = getBusinessDate(new Date());
    const settlementDate = getSettlementDate(quote.method, today);
    return settlementDate === today
      ? t('charge.amount.netAtOnce')
      : t('charge.amount.netOnDate', { date: formatDate(settlementDate, 'numericDayMonth') });
  }

  return (
    <StatPair
      left={{ label: t('charge.amount.buyerTotal'), value: formatMoney(quote.buyerTotalCents) }}
      right={{
        label: getNetLabel(),
        value: formatMoney(quote.netCents),
        color: quote.violation ? 'textSecondary' : 'success',
      }}
    />
  );
}

/** The terms and totals of the draft. On a short screen the two controls share a row. */
export function QuoteCard({ quote, installmentOptions, updateDraft }: DraftQuote): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Debit keeps the row, so that choosing it does not move the chips above the card.
  const isCardSale = quote.cardFunding !== null;
  const isSingleRow = isCompactHeight && isCardSale && quote.hasFee;

  const installmentsRow = isCardSale && (
    <InstallmentsRow quote={quote} isCompact={isSingleRow} onPress={() => setIsSheetOpen(true)} />
  );
  const passThroughRow = quote.hasFee && (
    <PassThroughSwitch
      value={quote.feePassThrough}
      isCompact={isSingleRow}
      onChange={feePassThrough => updateDraft({ feePassThrough })}
    />
  );

  return (
    <>
      <ListCard>
        {isSingleRow && (
          <Row gap="sm" paddingY={isLargeText ? 'xs' : 'sm'}>
            {installmentsRow}
            {passThroughRow}
          </Row>
        )}
        {!isSingleRow && installmentsRow}
        {!isSingleRow && passThroughRow}
        <Column paddingY={isCompactHeight && quote.hasFee ? 'sm' : 'md'}>
          <QuoteTotals quote={quote} />
        </Column>
      </ListCard>
      <InstallmentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        quote={quote}
        options={installmentOptions}
        onSelect={installments => {
          updateDraft({ installments });
          setIsSheetOpen(false);
        }}
      />
    </>
  );
}
