export const INSTITUTION = { name: 'Tilim', branch: '0001' };

/** Appends a modulo 11 check digit, with weights that rise from 2 at the rightmost digit. */
export function formatAccountNumber(serialNumber: number): string {
  const weightedSum = [...String(serialNumber)]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index + 2), 0);
  return `${serialNumber}-${((weightedSum * 10) % 11) % 10}`;
}
