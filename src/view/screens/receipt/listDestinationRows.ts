import type { TFunction } from 'i18next';
import type { Movement } from '../../../services/api/schema.generated';
import type { Formatters } from '../../../shared/formatting/createFormatters';
import { formatPixKey } from '../../../shared/formatting/identifiers';
import type { ReceiptRow } from '../../elements/ReceiptCard';

/** Lists the key, bank account or bill that a payment went to. */
export function listDestinationRows(
  destination: Movement['destination'],
  t: TFunction,
  { formatDate, formatMoney, formatPublicTaxId }: Formatters,
): ReceiptRow[] {
  if (destination?.kind === 'pix' && !destination.isSingleUse) {
    const { pixKey } = destination;
    const value = pixKey.type === 'cpf' ? formatPublicTaxId(pixKey.value) : formatPixKey(pixKey);
    return [{ label: t('receipt.pixKey'), value }];
  }
  if (destination?.kind === 'ted') {
    return [
      { label: t('ted.branch'), value: destination.branch },
      { label: t(`ted.accountTypes.${destination.accountType}`), value: destination.accountNumber },
    ];
  }
  if (destination?.kind === 'bill') {
    const { dueDate, faceAmountCents, interestCents, discountCents } = destination;
    const isAdjusted = interestCents > 0 || discountCents > 0;
    const formatPart = (cents: number | null): string | null =>
      isAdjusted && cents ? formatMoney(cents) : null;
    return [
      { label: t('bills.dueDate'), value: dueDate && formatDate(dueDate, 'long') },
      { label: t('bills.faceAmount'), value: formatPart(faceAmountCents) },
      { label: t('bills.interest'), value: formatPart(interestCents) },
      { label: t('bills.discount'), value: formatPart(discountCents) },
    ];
  }
  return [];
}
