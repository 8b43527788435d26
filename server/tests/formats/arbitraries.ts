import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

export const arbitraryText = fc.oneof(
  fc.string({ maxLength: 200, size: 'max' }),
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
);

export function createDigitsArbitrary(digitCount: number) {
  const unit = fc.constantFrom(...'0123456789');
  return fc.string({ unit, minLength: digitCount, maxLength: digitCount });
}
