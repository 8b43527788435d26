import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../../../domain/isoDate';
import { createBankSlipCode } from '../../src/formats/bankSlipCode';
import { parseBillCode } from '../../src/formats/billCode';
import { createDigitsArbitrary, PROPERTY_OPTIONS } from './arbitraries';

const slip = {
  bankCode: '077',
  dueDate: '2027-03-15',
  amountCents: 48_750,
  freeField: '5550123987000044120031700',
};

it('returns the barcode and the digitable line', () => {
  expect(createBankSlipCode(slip)).toEqual({
    barcode: '07794175100000487505550123987000044120031700',
    digitableLine: '07795550102398700004141200317000417510000048750',
  });
});

it.each([
  ['bankCode', '77'],
  ['amountCents', 10_000_000_000],
  ['amountCents', -1],
  ['amountCents', 1.5],
  ['freeField', '555'],
])('throws when %s is %j', (name, value) => {
  expect(() => createBankSlipCode({ ...slip, [name]: value })).toThrow(`${name} must fill`);
});

it('creates codes that parse back, across restarts of the due-date factor', () => {
  const slips = fc.record({
    bankCode: fc.stringMatching(/^[0-7]\d\d$/),
    dueDate: fc.nat(30_000).map(dayCount => addDays('2020-01-01', dayCount)),
    amountCents: fc.integer({ min: 1, max: 9_999_999_999 }),
    freeField: createDigitsArbitrary(25),
  });
  const property = fc.property(slips, input => {
    const code = createBankSlipCode(input);

    const referenceDate = addDays(input.dueDate, -60);
    const expectedBill = { ...code, amountCents: input.amountCents, dueDate: input.dueDate };
    expect(parseBillCode(code.barcode, referenceDate)).toMatchObject(expectedBill);
    expect(parseBillCode(code.digitableLine, referenceDate)).toMatchObject(expectedBill);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
