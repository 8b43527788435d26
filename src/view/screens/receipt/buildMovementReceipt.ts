import type { TFunction } from 'i18next';
import type { ResultStatus } from '../../../design-system';
import { getMovementState, type MovementState } from '../../../hooks/account/getMovementState';
import type { Merchant, Movement } from '../../../services/api/schema.generated';
import type { Formatters } from '../../../shared/formatting/createFormatters';
import type { Receipt } from '../../elements/ReceiptCard';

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
  return state === 'completed'
    ? t(`receipt.completedTitles.${movement.type}`)
    : t(`receipt.titles.${state}`);
}

export function buildMovementReceipt(
  movement: Movement,
  merchant: Merchant,
  t: TFunction,
  { formatDateTime, formatInteger, formatMoney, formatPublicTaxId }: Formatters,
): Receipt {
  const { amountCents, endToEndId, failureReason, saleCount, scheduledFor } = movement;
  const [counterpartyLabel, merchantLabel] =
    amountCents < 0 ? [t('receipt.to'), t('receipt.from')] : [t('receipt.from'), t('receipt.to')];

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
      ],
      [
        { label: counterpartyLabel, value: movement.counterpartyName },
        { label: t('receipt.taxId'), value: movement.counterpartyDoc },
        { label: t('receipt.bank'), value: movement.counterpartyBank },
      ],
      [
        { label: merchantLabel, value: merchant.legalName },
        { label: merchant.taxType, value: formatPublicTaxId(merchant.taxId) },
      ],
      [
        { label: t('receipt.type'), value: t(`receipt.types.${movement.type}`) },
        { label: t('receipt.saleCount'), value: saleCount ? formatInteger(saleCount) : null },
        { label: t('receipt.message'), value: movement.description },
      ],
    ],
    footnote: endToEndId && `${t('receipt.endToEndId')}\n${endToEndId}`,
  };
}
