import { randomUUID } from 'node:crypto';
import { generateCpf } from '@brazilian-utils/brazilian-utils';
import { createMerchant, database } from './server';

export const ADDRESS = {
  postalCode: '88062-000',
  street: 'Rua das Rendeiras',
  number: '120',
  complement: 'Loja 2',
  district: 'Lagoa',
  city: 'Florianópolis',
  state: 'SC',
};

export function buildApplication(overrides = {}) {
  return {
    legalName: 'Marina Souza',
    tradeName: 'Ateliê Maré',
    taxId: generateCpf(),
    birthOrOpeningDate: '1991-03-14',
    phone: '(48) 99123-0001',
    email: `${randomUUID()}@example.com`,
    address: ADDRESS,
    ...overrides,
  };
}

/** Creates a merchant with a balance of R$1,000.00. */
export function createFundedMerchant(options = {}) {
  return createMerchant({ balanceCents: 100_000, ...options });
}

export async function setMerchantStatus(merchant, status) {
  await database.updateTable('merchants').set({ status }).where('id', '=', merchant.id).execute();
}

/** Leaves the Pix keys, as a deletion that has yet to commit does. */
export async function closeAccount(merchant) {
  await setMerchantStatus(merchant, 'deleted');
  await database
    .updateTable('accounts')
    .set({ closedAt: new Date() })
    .where('id', '=', merchant.accountId)
    .execute();
}
