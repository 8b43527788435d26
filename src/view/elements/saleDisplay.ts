import type { TFunction } from 'i18next';
import Barcode from 'lucide-react-native/icons/barcode';
import Calculator from 'lucide-react-native/icons/calculator';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Link from 'lucide-react-native/icons/link';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import { getCardBrandName } from '../../../domain/cardBrandNames';
import type { IconComponent, Tone } from '../../design-system';
import type { Sale, SaleMethod, SaleStatus } from '../../services/api/schema.generated';

export const SALE_METHOD_ICONS: Record<SaleMethod, IconComponent> = {
  tap: Nfc,
  machine: Calculator,
  typed: CreditCard,
  link: Link,
  slip: Barcode,
  pix: QrCode,
};

export const SALE_STATUS_TONES: Record<SaleStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  paid: 'success',
  declined: 'error',
  expired: 'neutral',
  canceled: 'neutral',
  refunded: 'neutral',
};

/** Returns `Mastercard •••• 4444`, or undefined for a sale without a card. */
export function formatCard({ cardBrand, last4 }: Sale): string | undefined {
  return cardBrand && last4 ? `${getCardBrandName(cardBrand)} •••• ${last4}` : undefined;
}

/** Returns `Credit 12x`, `Debit`, or `In full` for a sale without a card. */
export function formatSaleTerms({ cardFunding, installments }: Sale, t: TFunction): string {
  if (cardFunding === 'credit') {
    return t('sales.terms.credit', { count: installments });
  }
  return t(cardFunding === 'debit' ? 'sales.terms.debit' : 'sales.terms.single');
}
