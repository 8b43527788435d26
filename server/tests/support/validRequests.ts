import { randomUUID } from 'node:crypto';
import { createSampleRecovery, readSamplePhoto } from '../../dev/seed/sampleDocuments';
import { approveRecovery } from '../../src/features/recovery/reviewService';
import { API_OPERATIONS } from './apiOperations';
import { buildApplication, createFundedMerchant } from './merchants';
import { MONEY_INPUT_BUILDERS } from './validMoneyInputs';
import { getResource, postResource } from './requests';
import { database, dependencies, runControl } from './server';

const deviceName = 'Moto G84';

async function createRecovery(merchant) {
  const { secret } = await createSampleRecovery(dependencies, merchant);
  const { items } = await getResource(merchant, '/recovery-requests');
  return { secret, recoveryId: items[0].id };
}

async function buildRecoverySecretInput(merchant) {
  return { body: { secret: (await createRecovery(merchant)).secret } };
}

async function getFirstId(merchant, path) {
  return (await getResource(merchant, path)).items[0].id;
}

/** By operation ID, followed by a name where an operation has several variants. */
const INPUT_BUILDERS = {
  ...MONEY_INPUT_BUILDERS,
  signIn: ({ email, password }) => ({ body: { email, password, deviceName } }),
  registerMerchant: () => ({
    body: buildApplication({ password: 'registered-password', deviceName }),
  }),
  updateApplication: () => ({ body: buildApplication() }),
  uploadDocument: async () => ({ body: { kind: 'selfie', file: await readSamplePhoto('selfie') } }),
  createPin: () => ({ body: { pin: '071593' } }),
  verifyPin: ({ pin }) => ({ body: { pin } }),
  changePin: ({ pin }) => ({ body: { currentPin: pin, newPin: '064827' } }),
  changePassword: ({ password }) => ({
    body: { currentPassword: password, newPassword: 'changed-password' },
  }),
  deleteAccount: ({ pin }) => ({ body: { pin } }),
  deleteApplication: ({ password }) => ({ body: { password } }),
  revokeSession: async merchant => ({
    path: { sessionId: await getFirstId(merchant, '/sessions') },
  }),
  updateSettings: async merchant => ({ body: await getResource(merchant, '/settings') }),
  markNotificationsRead: () => ({ body: { firstSequenceNumber: 1, lastSequenceNumber: 2 } }),
  requestRecovery: async ({ email, taxId }) => ({
    body: { email, taxId, deviceName, file: await readSamplePhoto('selfie_with_id') },
  }),
  getRecoveryProgress: buildRecoverySecretInput,
  withdrawRecovery: buildRecoverySecretInput,
  cancelRecovery: async merchant => ({ path: await createRecovery(merchant) }),
  completeRecovery: async merchant => {
    const { secret, recoveryId } = await createRecovery(merchant);
    await approveRecovery(database, recoveryId, dependencies.clock.now());
    return { body: { secret, password: 'recovered-password', pin: '039518' } };
  },
  createPixKey: () => ({ body: { type: 'email', value: `${randomUUID()}@example.com` } }),
  confirmPixKey: async merchant => {
    const value = `${randomUUID()}@example.com`;
    const { id } = await postResource(merchant, '/pix/keys', { type: 'email', value });
    return {
      path: { pixKeyId: id },
      body: await runControl('/confirmation-code', { pixKey: value }),
    };
  },
  deletePixKey: async merchant => ({ path: { pixKeyId: await getFirstId(merchant, '/pix/keys') } }),
  createPixCode: async merchant => ({
    body: {
      pixKeyId: await getFirstId(merchant, '/pix/keys'),
      amountCents: 5_000,
      description: 'Order 42',
    },
  }),
  getMonthlyReport: () => ({ path: { month: '2027-01' } }),
  exportMonthlyReport: () => ({ path: { month: '2027-01' } }),
  getSalesSummary: () => ({ query: { startDate: '2027-01-01', endDate: '2027-01-08' } }),
};

const MERCHANT_OPTIONS_BY_OPERATION_ID = {
  createPin: { pin: null },
  deleteAccount: { balanceCents: 0 },
  deleteApplication: { status: 'draft', balanceCents: 0 },
  submitApplication: { status: 'rejected' },
  updateApplication: { status: 'draft' },
  uploadDocument: { status: 'draft' },
};

/**
 * At least one request that succeeds for each operation of openapi.json. An operation without a
 * builder gets no input, so the guard tests fail for a new route until it has one.
 */
export const VALID_REQUESTS = API_OPERATIONS.flatMap(operation => {
  const { operationId } = operation;
  const names = Object.keys(INPUT_BUILDERS).filter(name => name.split(' ')[0] === operationId);
  return (names.length > 0 ? names : [operationId]).map(name => ({
    name,
    operation,
    prepareRequest: async () => {
      const merchant = await createFundedMerchant(MERCHANT_OPTIONS_BY_OPERATION_ID[operationId]);
      return { merchant, input: (await INPUT_BUILDERS[name]?.(merchant)) ?? {} };
    },
  }));
});
