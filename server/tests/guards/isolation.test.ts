import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { sendOperation } from '../support/apiOperations';
import { dumpDatabase } from '../support/databaseDump';
import { createFundedMerchant } from '../support/merchants';
import { createCharge, postResource } from '../support/requests';
import { VALID_REQUESTS } from '../support/validRequests';

/** Each merchant has its own range of these, so the same value selects that merchant's records. */
const SCOPED_ID_NAMES = ['idempotencyKey', 'txid', 'settlementDate'];

/** Anyone may pay an account, and a month names no record. */
const UNOWNED_ID_NAMES = ['recipientAccountId', 'month'];

/** Of the variants of `createCharge`, only this one has the operation's resource ID. */
const MACHINE_CHARGE = 'createCharge machine';

function isScopedId({ name }) {
  return SCOPED_ID_NAMES.includes(name);
}

function isResourceId({ name, path, schema }) {
  const isId = path[0] === 'path' || schema.format === 'uuid';
  return isId && ![...SCOPED_ID_NAMES, ...UNOWNED_ID_NAMES].includes(name);
}

function listRequestsWith(matchesField) {
  return VALID_REQUESTS.filter(({ operation }) => operation.fields.some(matchesField));
}

function listUuids(value) {
  return JSON.stringify(value).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
}

describe('among the records of other merchants', () => {
  beforeAll(async () => {
    for (const { operation, prepareRequest } of VALID_REQUESTS) {
      const { merchant, input } = await prepareRequest();
      await sendOperation(merchant, operation, input);
    }
  });

  it.each(VALID_REQUESTS)(
    '$name reveals and changes none',
    async ({ operation, prepareRequest }) => {
      const otherRows = await dumpDatabase();
      const otherIds = new Set(listUuids(otherRows));
      const { merchant, input } = await prepareRequest();

      const { ok, text = '' } = await sendOperation(merchant, operation, input);

      const currentRows = new Set(await dumpDatabase());
      expect(ok, text).toBe(true);
      expect(listUuids(text).filter(id => otherIds.has(id))).toEqual([]);
      expect(otherRows.filter(row => !currentRows.has(row))).toEqual([]);
    },
  );
});

describe("a request with another merchant's ID", () => {
  it.each(
    listRequestsWith(isResourceId).filter(
      ({ name, operation }) => operation.operationId !== 'createCharge' || name === MACHINE_CHARGE,
    ),
  )('gets a 404 from $name and changes nothing', async ({ operation, prepareRequest }) => {
    const { merchant: owner, input } = await prepareRequest();
    const otherMerchant = await createFundedMerchant();
    const rowsBefore = await dumpDatabase();

    const response = await sendOperation(otherMerchant, operation, input);

    expect(response.status).toBe(404);
    expect(await dumpDatabase()).toEqual(rowsBefore);
    const control = await sendOperation(owner, operation, input);
    expect(control.ok, control.text).toBe(true);
  });

  it.each(listRequestsWith(isScopedId))(
    'gets none of the records that the owner gets from $name',
    async ({ operation, prepareRequest }) => {
      const { merchant: owner, input } = await prepareRequest();
      const ownerResponse = await sendOperation(owner, operation, input);
      const { id, saleId, items } = ownerResponse.body;
      const recordId = id ?? saleId ?? items[0].id;

      const response = await sendOperation(await createFundedMerchant(), operation, input);

      expect(response.serverError).toBe(false);
      expect(listUuids(ownerResponse.body)).toContain(recordId);
      expect(listUuids(response.ok ? response.body : {})).not.toContain(recordId);
    },
  );

  it('does not cancel the idempotency key for its owner', async () => {
    const idempotencyKey = randomUUID();
    await postResource(await createFundedMerchant(), `/idempotency-keys/${idempotencyKey}/cancel`);

    const response = await createCharge(await createFundedMerchant(), { idempotencyKey });

    expect(response.body.status).toBe('approved');
  });
});
