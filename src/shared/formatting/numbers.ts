import type { Language } from '../i18n/language';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

const NUMBER_SYMBOLS = {
  en: { group: ',', decimal: '.', currency: 'R$' },
  pt: { group: '.', decimal: ',', currency: `R$${NO_BREAK_SPACE}` },
};

export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, NUMBER_SYMBOLS[language].group);
}

/** Splits the digits as text, so that no amount passes through floating-point division. */
function formatHundredths(hundredths: number, language: Language): string {
  if (!Number.isSafeInteger(hundredths)) {
    throw new RangeError(`hundredths must be an integer, received ${hundredths}`);
  }
  const digits = String(hundredths).padStart(3, '0');
  const integerPart = formatInteger(Number(digits.slice(0, -2)), language);
  return `${integerPart}${NUMBER_SYMBOLS[language].decimal}${digits.slice(-2)}`;
}

export function formatMoney(amountCents: number, language: Language): string {
  const sign = amountCents < 0 ? `${MINUS_SIGN}${NO_BREAK_SPACE}` : '';
  const magnitude = formatHundredths(Math.abs(amountCents), language);
  return `${sign}${NUMBER_SYMBOLS[language].currency}${magnitude}`;
}

/** Like `formatMoney`, with a plus sign on a positive amount. */
export function formatSignedMoney(amountCents: number, language: Language): string {
  const sign = amountCents > 0 ? `+${NO_BREAK_SPACE}` : '';
  return `${sign}${formatMoney(amountCents, language)}`;
}

/** Omits trailing zeros: 1000 is `10%` and 850 is `8.5%`. */
export function formatRate(basisPoints: number, language: Language): string {
  const sign = basisPoints < 0 ? MINUS_SIGN : '';
  const percentage = formatHundredths(Math.abs(basisPoints), language);
  return `${sign}${percentage.replace(/[.,]00$|0$/, '')}%`;
}
