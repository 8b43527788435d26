/** Weights alternate 2 and 1 from the right, and the digits of each product are summed. */
export function calculateModulo10Digit(digits: string): number {
  const sum = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1))
    .reduce((total, product) => total + Math.floor(product / 10) + (product % 10), 0);
  return (10 - (sum % 10)) % 10;
}

export function calculateBankSlipModulo11Digit(digits: string): number {
  const remainder = calculateModulo11Remainder(digits);
  return remainder < 2 ? 1 : 11 - remainder;
}

export function calculateUtilityModulo11Digit(digits: string): number {
  const remainder = calculateModulo11Remainder(digits);
  return remainder < 2 ? 0 : 11 - remainder;
}

/** Weights cycle from 2 to 9 from the right. */
function calculateModulo11Remainder(digits: string): number {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (2 + (index % 8)), 0);
  return sum % 11;
}
