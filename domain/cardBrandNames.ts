import type { CardBrand } from './cards';

const CARD_BRAND_NAMES: Record<string, string> = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  elo: 'Elo',
  amex: 'American Express',
  hipercard: 'Hipercard',
  hiper: 'Hiper',
  diners: 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  maestro: 'Maestro',
  unionpay: 'UnionPay',
} satisfies Record<CardBrand, string>;

export function getCardBrandName(brand: string): string {
  return CARD_BRAND_NAMES[brand] ?? brand;
}
