import type { TFunction } from 'i18next';
import { getTaxType } from '../../../../domain/identity';
import type { ResultStatus } from '../../../design-system';
import { getMovementState, type MovementState } from '../../../hooks/account/getMovementState';
import type { Merchant, Movement } from '../../../services/api/schema.generated';
import type { Formatters } from '../../../shared/formatting/createFormatters';
import type { Receipt, ReceiptRow } from '../../elements/ReceiptCard';
import { formatBillLine, wrapBillLine } from '../bills/billLineInput';
import { listDestinationRows } from './listDestinationRows';

const BILL_BLOCKS_PER_ROW = 2;

const RESULT_STATUS_BY_STATE: Record<MovementState, ResultStatus> = {
  completed: 'success',
  pending: 'pending',
  scheduled: 'pending',
  failed: 'failure',
  reversed: 'failure',
  canceled: 'failure',
};

/** Only a completed movement is titled as done, so that no other receipt passes for paid. */
function getTitle(movement: Movement, t: TFunction): string {
  const state = getMovementState(movement);
  if (state !== 'completed') {
    return t(`receipt.titles.${state}`);
  }
  return movement.type === 'refund' && movement.amountCents > 0
    ? t('receipt.returnReceived')
    : t(`receipt.completedTitles.${movement.type}`);
}

function buildTaxIdRow(publicTaxId: string): ReceiptRow {
  return { label: getTaxType(publicTaxId.replace(/[./-]/g, '')), value: publicTaxId };
}

function getFootnote({ id, endToEndId, destination }: Movement, t: TFunction): string {
  if (endToEndId) {
    return `${t('receipt.endToEndId')}\n${endToEndId}`;
  }
  const reference = `${t('receipt.reference')}\n${id}`;
  if (destination?.kind !== 'bill') {
    return reference;
  }
  const line = wrapBillLine(formatBillLine(destination.digitableLine), BILL_BLOCKS_PER_ROW);
  return `${t('bills.line')}\n${line}\n\n${reference}`;
}

export function buildMovementReceipt(
  movement: Movement,
  merchant: Merchant,
  t: TFunction,
  formatters: Formatters,
): Receipt {
  const { formatDateTime, formatInteger, formatMoney, formatPublicTaxId } = formatters;
  const { amountCents, failureReason, returnMovementId, saleCount, scheduledFor } = movement;
  const isOutgoing = amountCents < 0;
  const counterpartyRows: ReceiptRow[] = [
    { label: t(isOutgoing ? 'receipt.to' : 'receipt.from'), value: movement.counterpartyName },
    buildTaxIdRow(movement.counterpartyDoc ?? ''),
    { label: t('receipt.bank'), value: movement.counterpartyBank },
    ...(isOutgoing ? listDestinationRows(movement.destination, t, formatters) : []),
  ];

  return {
    status: RESULT_STATUS_BY_STATE[getMovementState(movement)],
    title: getTitle(movement, t),
    amount: formatMoney(Math.abs(amountCents)),
    caption: formatDateTime(movement.occurredAt),
    sections: [
      [
        {
          label: t('receipt.reason'),
          value: failureReason && t(`receipt.failureReasons.${failureReason}`),
        },
        { label: t('receipt.scheduledFor'), value: scheduledFor && formatDateTime(scheduledFor) },
        { label: t('receipt.status'), value: returnMovementId && t('receipt.returnedToPayer') },
      ],
      counterpartyRows,
      [
        { label: t(isOutgoing ? 'receipt.from' : 'receipt.to'), value: merchant.legalName },
        buildTaxIdRow(formatPublicTaxId(merchant.taxId)),
      ],
      [
        { label: t('receipt.type'), value: t(`receipt.types.${movement.type}`) },
        { label: t('receipt.saleCount'), value: saleCount ? formatInteger(saleCount) : null },
        { label: t('receipt.message'), value: movement.description },
      ],
    ],
    footnote: getFootnote(movement, t),
  };
}
