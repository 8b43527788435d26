/** R$9,999,999.99, the longest amount that the screens are designed for. */
const MAX_INPUT_CENTS = 999_999_999;

/** Amounts fill from the cents. Digits that would exceed the maximum are ignored. */
export function appendAmountDigits(amountCents: number, digits: string): number {
  const nextCents = Number(`${amountCents}${digits}`);
  return nextCents > MAX_INPUT_CENTS ? amountCents : nextCents;
}

export function deleteAmountDigit(amountCents: number): number {
  return Math.floor(amountCents / 10);
}
