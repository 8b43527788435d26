import type {
  Account,
  Merchant,
  Movement,
  Sale,
  SalesSummary,
} from '../../src/services/api/schema.generated';

export function buildMerchant(overrides: Partial<Merchant> = {}): Merchant {
  return {
    id: 'merchant-1',
    legalName: 'Ateliê Maré Ltda.',
    tradeName: 'Ateliê Maré',
    taxId: '12ABC34501DE35',
    taxType: 'CNPJ',
    birthOrOpeningDate: '2019-03-14',
    phone: '+5511987654321',
    email: 'marina@example.com',
    address: {
      postalCode: '01310100',
      street: 'Avenida Paulista',
      number: '1000',
      district: 'Bela Vista',
      city: 'São Paulo',
      state: 'SP',
    },
    status: 'active',
    rejectReason: null,
    hasPin: true,
    pinLockedUntil: null,
    createdAt: '2026-06-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    branch: '0001',
    number: '104382-7',
    balanceCents: 100_000,
    blockedCents: 0,
    availableCents: 100_000,
    ...overrides,
  };
}

export function buildMovement(overrides: Partial<Movement> = {}): Movement {
  return {
    id: 'movement-1',
    type: 'pix_out',
    status: 'completed',
    amountCents: -8_000,
    counterpartyName: 'Carla Tavares',
    counterpartyDoc: '***.777.888-**',
    counterpartyBank: 'Banco do Brasil',
    description: null,
    endToEndId: null,
    destination: null,
    idempotencyKey: null,
    settlementId: null,
    saleCount: null,
    originalMovementId: null,
    returnMovementId: null,
    failureReason: null,
    scheduledFor: null,
    createdAt: '2027-01-08T17:28:00.000Z',
    occurredAt: '2027-01-08T17:28:00.000Z',
    ...overrides,
  };
}

/** R$900.00 on a typed card, in 12 installments with pass-through. */
export function buildSale(overrides: Partial<Sale> = {}): Sale {
  return {
    id: 'sale-1',
    method: 'typed',
    status: 'approved',
    cardFunding: 'credit',
    installments: 12,
    installmentCents: 8_333,
    lastInstallmentCents: 8_337,
    feePassThrough: true,
    rateBasisPoints: 1_000,
    fixedFeeCents: 0,
    grossCents: 90_000,
    buyerTotalCents: 100_000,
    feeCents: 10_000,
    netCents: 90_000,
    description: null,
    cardBrand: 'mastercard',
    last4: '4444',
    authorizationCode: '482913',
    declineReason: null,
    processorRef: 'payment-1',
    settlementDate: '2027-01-11',
    settlementId: null,
    refundStatus: null,
    refundedAt: null,
    returnMovementId: null,
    paidAt: '2027-01-08T17:28:00.000Z',
    createdAt: '2027-01-08T17:28:00.000Z',
    occurredAt: '2027-01-08T17:28:00.000Z',
    charge: null,
    ...overrides,
  };
}

export function buildSalesSummary(overrides: Partial<SalesSummary> = {}): SalesSummary {
  const totals = { saleCount: 0, grossCents: 0, netCents: 0 };
  return {
    ...totals,
    startDate: '2027-01-02',
    endDate: '2027-01-08',
    interval: 'day',
    firstSaleDate: null,
    buyerTotalCents: 0,
    averageTicketCents: 0,
    feeCents: 0,
    merchantFeeCents: 0,
    passedOnFeeCents: 0,
    series: [],
    byMethod: [],
    previous: { ...totals, startDate: '2026-12-26', endDate: '2027-01-01' },
    grossChangePercent: null,
    ...overrides,
  };
}
