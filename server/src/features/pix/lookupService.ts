import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import { parsePixCode, type PixCodeError } from '../../formats/pixCode';
import { parsePixKey } from '../../formats/pixKey';
import { createFieldError, type ApiError } from '../../http/ApiError';
import type { ErrorCode } from '../../http/errorCodes';
import type { PixDestination } from '../../ledger/destination';
import { findPixKeyOwner } from '../../processor/pixDirectory';
import { resolveDynamicCode } from '../../processor/pixPayments';
import type { SessionMerchant } from '../auth/queries';
import { authorizeLookup, saveLookup } from '../lookups/service';
import { hasPaid } from '../movements/queries';
import {
  describeAccountHolder,
  describeExternalHolder,
  toRecipient,
  type Counterparty,
  type Payee,
} from '../outgoing/payee';
import { MAX_TRANSFER_CENTS } from '../outgoing/schemas';
import { findKeyHolder } from '../pixKeys/queries';
import type { PixLookup } from './schemas';

type PixPayee = Payee & Counterparty & { destination: PixDestination };

/** What a key or code asks for. `payees` is empty when nobody has registered the key. */
interface PixTerms {
  payees: PixPayee[];
  amountCents: number | null;
  description: string | null;
}

const ERROR_CODE_BY_PARSE_ERROR: Record<PixCodeError, ErrorCode> = {
  unknown_format: 'invalid_pix_key',
  incomplete: 'pix_code_incomplete',
  wrong_checksum: 'invalid_pix_code',
  malformed: 'invalid_pix_code',
  not_payable: 'pix_code_not_payable',
};
const NON_PRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

function createLookupError(code: ErrorCode): ApiError {
  return createFieldError('pixKeyOrCode', code);
}

async function findPayee(
  { database, processor }: Dependencies,
  merchantId: string,
  destination: PixDestination,
): Promise<PixPayee | null> {
  const { pixKey } = destination;
  const holder = await findKeyHolder(database, pixKey);
  if (holder) {
    return holder.status === 'active'
      ? { ...describeAccountHolder(holder), counterpartyAccountId: holder.accountId, destination }
      : null;
  }
  const owner = await findPixKeyOwner(processor, { reference: createId(), merchantId, pixKey });
  return owner && { ...describeExternalHolder(owner), destination };
}

/**
 * A dynamic code is always paid through the processor, also when it belongs to a Tilim sale: its
 * issuer closes the charge and reports the payment.
 */
async function resolveDynamicTerms(
  { database, processor }: Dependencies,
  merchant: SessionMerchant,
  url: string,
): Promise<PixTerms> {
  const request = { reference: createId(), merchantId: merchant.id, url };
  const code = await resolveDynamicCode(processor, request);
  if (code?.status !== 'payable') {
    throw createLookupError(code?.status === 'paid' ? 'already_paid' : 'pix_code_expired');
  }
  if (code.merchantId === merchant.id) {
    throw createLookupError('transfer_to_self');
  }
  const { recipient, pixKey, txid, amountCents, description } = code;
  const deduplicationKey = `pixCode:${pixKey.value}:${txid}`;
  if (await hasPaid(database, merchant.accountId, deduplicationKey)) {
    throw createLookupError('already_paid');
  }
  const destination = { kind: 'pix', pixKey, txid, isSingleUse: true } as const;
  const payee = { ...describeExternalHolder(recipient), destination, deduplicationKey };
  return { payees: [payee], amountCents, description };
}

async function resolveCodeTerms(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  pixCode: string,
): Promise<PixTerms> {
  const code = parsePixCode(pixCode);
  if (!code.valid) {
    throw createLookupError(ERROR_CODE_BY_PARSE_ERROR[code.reason]);
  }
  if (code.kind === 'dynamic') {
    return resolveDynamicTerms(dependencies, merchant, code.url);
  }
  const { txid, amountCents, description } = code;
  if (txid && NON_PRINTABLE_CHARACTER.test(txid)) {
    throw createLookupError('invalid_pix_code');
  }
  const payee = await findPayee(dependencies, merchant.id, {
    kind: 'pix',
    pixKey: { type: code.keyType, value: code.key },
    txid: txid ?? undefined,
  });
  return { payees: payee ? [payee] : [], amountCents, description };
}

async function resolveTerms(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  pixKeyOrCode: string,
): Promise<PixTerms> {
  const parsedKey = parsePixKey(pixKeyOrCode);
  if (!parsedKey.valid) {
    return resolveCodeTerms(dependencies, merchant, pixKeyOrCode);
  }
  const payees = await Promise.all(
    parsedKey.candidates.map(pixKey =>
      findPayee(dependencies, merchant.id, { kind: 'pix', pixKey }),
    ),
  );
  return { payees: payees.filter(payee => payee !== null), amountCents: null, description: null };
}

/** Returns one recipient, or two when eleven digits are registered both as a CPF and as a phone. */
export async function lookUpPixRecipients(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  pixKeyOrCode: string,
): Promise<PixLookup[]> {
  await authorizeLookup(dependencies, merchant);
  const { payees, ...terms } = await resolveTerms(dependencies, merchant, pixKeyOrCode);
  const otherPayees = payees.filter(payee => payee.counterpartyAccountId !== merchant.accountId);
  if (otherPayees.length === 0) {
    throw createLookupError(payees.length > 0 ? 'transfer_to_self' : 'recipient_not_found');
  }
  const fixedAmountCents = terms.amountCents;
  if (fixedAmountCents !== null && fixedAmountCents > MAX_TRANSFER_CENTS) {
    throw createLookupError('pix_code_not_payable');
  }
  return Promise.all(
    otherPayees.map(async payee => ({
      ...terms,
      lookupId: await saveLookup(dependencies, {
        merchantId: merchant.id,
        payee,
        fixedAmountCents,
      }),
      pixKey: payee.destination.pixKey,
      recipient: toRecipient(payee),
    })),
  );
}
