import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getBusinessDate } from '../../../../../domain/isoDate';
import { allowsInstallments, getSettlementDate } from '../../../../../domain/saleMethods';
import {
  Column,
  ListCard,
  Row,
  StatPair,
  SwitchRow,
  useIsCompactHeight,
  useIsLargeText,
} from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import type { DraftQuote } from '../../../../hooks/charge/useChargeQuote';
import { useFormatters } from '../../../../hooks/useFormatters';
import { InstallmentSheet } from './InstallmentSheet';
import { InstallmentsRow } from './InstallmentsRow';

const SwitchColumn = styled.View`
  width: 43%;
`;

function QuoteTotals({ quote }: { quote: ChargeQuote }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();

  function getNetLabel(): string {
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
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasInstallments = allowsInstallments(quote.method, quote.cardFunding);
  const isSingleRow = isCompactHeight && hasInstallments && !isLargeText;
  const hasShortLabels = isSingleRow || isLargeText;

  const installmentsRow = hasInstallments && (
    <InstallmentsRow
      quote={quote}
      isCompact={hasShortLabels}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  const passThroughRow = quote.hasFee && (
    <SwitchRow
      title={t(hasShortLabels ? 'charge.amount.passThroughShort' : 'charge.amount.passThrough')}
      titleVariant="body"
      value={quote.feePassThrough}
      onChange={feePassThrough => updateDraft({ feePassThrough })}
    />
  );

  return (
    <>
      <ListCard>
        {isSingleRow && (
          <Row gap="md">
            <Column flex>{installmentsRow}</Column>
            <SwitchColumn>{passThroughRow}</SwitchColumn>
          </Row>
        )}
        {!isSingleRow && installmentsRow}
        {!isSingleRow && passThroughRow}
        <Column paddingY={isCompactHeight ? 'sm' : 'md'}>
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
