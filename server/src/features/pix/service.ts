import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import { createEndToEndId } from '../../formats/endToEndId';
import { parsePixKey, type PixKey } from '../../formats/pixKey';
import { maskTaxId } from '../../formats/taxId';
import { createFieldError } from '../../http/ApiError';
import { findPixKeyOwner } from '../../processor/pixDirectory';
import type { SessionMerchant } from '../auth/queries';
import { authorizeLookup, getConfirmedPayee, saveLookup } from '../lookups/service';
import type { Movement } from '../movements/schemas';
import { describeAccountHolder, type Payee } from '../outgoing/payee';
import { sendPayment } from '../outgoing/service';
import { findKeyHolder } from './queries';
import type { PixLookup, PixRequest } from './schemas';

async function findPayee(
  { database, processor }: Dependencies,
  merchantId: string,
  pixKey: PixKey,
): Promise<Payee | null> {
  const destination = { kind: 'pix', pixKey } as const;
  const holder = await findKeyHolder(database, pixKey);
  if (holder) {
    return holder.status === 'active'
      ? { ...describeAccountHolder(holder), counterpartyAccountId: holder.accountId, destination }
      : null;
  }
  const owner = await findPixKeyOwner(processor, { reference: createId(), merchantId, pixKey });
  return (
    owner && {
      counterpartyName: owner.name,
      counterpartyDoc: maskTaxId(owner.taxId),
      counterpartyBank: owner.bankName,
      destination,
    }
  );
}

/** Returns one recipient, or two when eleven digits are registered both as a CPF and as a phone. */
export async function lookUpPixRecipients(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  pixKeyOrCode: string,
): Promise<PixLookup[]> {
  await authorizeLookup(dependencies, merchant);
  const parsedKey = parsePixKey(pixKeyOrCode);
  if (!parsedKey.valid) {
    throw createFieldError('pixKeyOrCode', 'invalid_pix_key');
  }
  const lookups: PixLookup[] = [];
  let isOwnKey = false;
  for (const pixKey of parsedKey.candidates) {
    const payee = await findPayee(dependencies, merchant.id, pixKey);
    if (payee?.counterpartyAccountId === merchant.accountId) {
      isOwnKey = true;
    } else if (payee) {
      lookups.push({
        lookupId: await saveLookup(dependencies, {
          merchantId: merchant.id,
          payee,
          fixedAmountCents: null,
        }),
        pixKey,
        recipient: {
          name: payee.counterpartyName,
          maskedTaxId: payee.counterpartyDoc,
          bankName: payee.counterpartyBank,
        },
        amountCents: null,
      });
    }
  }
  if (lookups.length === 0) {
    throw createFieldError('pixKeyOrCode', isOwnKey ? 'transfer_to_self' : 'recipient_not_found');
  }
  return lookups;
}

export function sendPix(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  request: PixRequest,
): Promise<Movement> {
  return sendPayment(dependencies, merchant, {
    type: 'pix_out',
    request,
    resolvePayment: async () => ({
      amountCents: request.amountCents,
      description: request.description,
      payee: await getConfirmedPayee(dependencies, merchant.id, { ...request, kind: 'pix' }),
      endToEndId: createEndToEndId(dependencies.institutionCode, dependencies.clock.now()),
    }),
  });
}
