import { getChargeViolation } from '../../domain/chargeLimits';

const fees = { netCents: 19_000, meetsMinimumInstallment: true };
const charge = { grossCents: 20_000, installments: 1, maxInstallments: 12, fees };

it.each([{ grossCents: 100 }, { grossCents: 5_000_000 }, { installments: 12 }])(
  'accepts a charge at the limit: %j',
  overrides => {
    expect(getChargeViolation({ ...charge, ...overrides })).toBeNull();
  },
);

it.each([
  ['amount_out_of_range', { grossCents: 99 }],
  ['amount_out_of_range', { grossCents: 5_000_001 }],
  ['installments_not_allowed', { installments: 0 }],
  ['installments_not_allowed', { installments: 13 }],
  ['installments_not_allowed', { installments: 25, maxInstallments: 30 }],
  ['installment_below_minimum', { fees: { ...fees, meetsMinimumInstallment: false } }],
  ['net_not_positive', { fees: { ...fees, netCents: 0 } }],
])('returns %s for %j', (expectedViolation, overrides) => {
  expect(getChargeViolation({ ...charge, ...overrides })).toBe(expectedViolation);
});
