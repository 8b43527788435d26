import { beforeAll, describe, expect, it } from 'vitest';
import { getFieldValue, sendOperation } from '../support/apiOperations';
import { signInNewReviewer } from '../support/backOffice';
import { createPublicCharge, submitCard } from '../support/buyer';
import { dumpDatabase } from '../support/databaseDump';
import { listInvalidInputs } from '../support/invalidInputs';
import { createFundedMerchant } from '../support/merchants';
import { APPROVED_CARD, createCharge, sendPix } from '../support/requests';
import { logLines, queueFault, runJobs } from '../support/server';
import { SEARCHABLE_CARD, TAPPED_CARD_NUMBER } from '../support/validMoneyInputs';
import { VALID_REQUESTS } from '../support/validRequests';

const SECRET_FIELD_PATH = /(pin|password|secret|token|card\.number|cvv|emvData)$/i;

const secrets = new Set([APPROVED_CARD.number, TAPPED_CARD_NUMBER]);
const databaseRows = [];

async function runApiRequest({ operation, prepareRequest }) {
  const { merchant, input } = await prepareRequest();
  const sentSecrets = operation.fields
    .filter(({ path }) => SECRET_FIELD_PATH.test(path.join('.')))
    .map(({ path }) => getFieldValue(input, path));
  for (const invalidInput of listInvalidInputs(operation, input)) {
    await sendOperation(merchant, operation, invalidInput.input);
  }
  const { ok, text, body } = await sendOperation(merchant, operation, input);
  expect(ok, `${operation.operationId}: ${text}`).toBe(true);
  [...sentSecrets, merchant.token, body.token, body.secret]
    .filter(Boolean)
    .forEach(secret => secrets.add(secret));
}

async function submitWebForms() {
  const { path } = await createPublicCharge();
  await submitCard(path, { ...SEARCHABLE_CARD, holderName: '\0' }).expect(422);
  await submitCard(path, { ...SEARCHABLE_CARD, holderName: 'a'.repeat(20_000) }).expect(413);
  await submitCard(path, SEARCHABLE_CARD).expect(303);
  const { password, cookie } = await signInNewReviewer();
  secrets.add(password).add(cookie.split('=')[1]);
}

async function runFailingPayments() {
  const merchant = await createFundedMerchant();
  for (const fault of ['error_before', 'error_after', 'decline']) {
    queueFault(fault);
    await createCharge(merchant, { card: SEARCHABLE_CARD }).expect(201);
    queueFault(fault);
    await sendPix(merchant);
  }
}

/** A PIN or a CVV counts only as a whole word, because its digits also occur in IDs and hashes. */
function listLinesWithSecret(lines) {
  const pattern = new RegExp(
    [...secrets]
      .map(secret => (secret.length > 6 ? secret : `(?<![\\w-])${secret}(?![\\w-])`))
      .join('|'),
    'i',
  );
  return lines.filter(line => pattern.test(line));
}

beforeAll(async () => {
  for (const request of VALID_REQUESTS) {
    await runApiRequest(request);
  }
  await submitWebForms();
  await runFailingPayments();
  databaseRows.push(...(await dumpDatabase()));
  queueFault('error_before', '/authorizations/status');
  await runJobs();
  databaseRows.push(...(await dumpDatabase()));
}, 300_000);

describe('after valid, malformed and failing requests to every route', () => {
  it('no table holds a card number, CVV, track data, PIN, password or token', () => {
    expect(databaseRows).toContainEqual(expect.stringMatching(/^graphile_worker.*failed/));
    expect(listLinesWithSecret(databaseRows)).toEqual([]);
  });

  it('no log line holds one', () => {
    expect(logLines).toContainEqual(expect.stringContaining('job failed'));
    expect(listLinesWithSecret(logLines)).toEqual([]);
  });

  it.each(['{"cvv":"0937"}', '(1,482913,)', 'x378282246310005x', 'changed-password'])(
    'the search would find %s',
    line => {
      expect(listLinesWithSecret([line])).toEqual([line]);
    },
  );
});
