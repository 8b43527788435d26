import {
  allowsInstallments,
  getSettlementDate,
  resolveCardFunding,
} from '../../domain/saleMethods';

describe('resolveCardFunding', () => {
  it.each([
    ['tap', 'debit', 'debit'],
    ['machine', 'debit', 'debit'],
    ['machine', undefined, 'credit'],
    ['typed', 'debit', 'credit'],
    ['link', 'debit', 'credit'],
    ['slip', 'credit', null],
    ['pix', undefined, null],
  ] as const)('resolves %s with %s requested to %s', (method, requested, expected) => {
    expect(resolveCardFunding(method, requested)).toBe(expected);
  });
});

describe('allowsInstallments', () => {
  it.each(['tap', 'machine', 'typed', 'link'] as const)('is true for credit by %s', method => {
    expect(allowsInstallments(method, 'credit')).toBe(true);
  });

  it.each([
    ['tap', 'debit'],
    ['slip', null],
    ['pix', 'credit'],
  ] as const)('is false for %s with card funding %s', (method, cardFunding) => {
    expect(allowsInstallments(method, cardFunding)).toBe(false);
  });
});

describe('getSettlementDate', () => {
  const saturday = '2029-03-10';

  it('settles a Pix sale on the day of payment, even a Saturday', () => {
    expect(getSettlementDate('pix', saturday)).toBe('2029-03-10');
  });

  it.each(['tap', 'machine', 'typed', 'link', 'slip'] as const)(
    'settles a %s sale on the next business day',
    method => {
      expect(getSettlementDate(method, saturday)).toBe('2029-03-12');
    },
  );
});
