import type { Dependencies } from '../../dependencies';
import { parsePixKey, type PixKeyType } from '../../formats/pixKey';
import { maskTaxId } from '../../formats/taxId';
import { ApiError, createFieldError } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { authorizeLookup } from '../lookups/service';
import type { Movement } from '../movements/schemas';
import { describeAccountHolder, type Payee } from '../outgoing/payee';
import { sendPayment } from '../outgoing/service';
import { findActiveHolder, searchActiveHolders } from './queries';
import type { P2pRecipient, P2pRequest } from './schemas';

const IDENTIFIER_TYPES: PixKeyType[] = ['cpf', 'cnpj', 'phone'];

/** Returns each phone and tax ID that `text` can mean. They have the formats of Pix keys. */
function parseIdentifiers(text: string): string[] {
  const result = parsePixKey(text);
  const candidates = result.valid ? result.candidates : [];
  return candidates.filter(({ type }) => IDENTIFIER_TYPES.includes(type)).map(({ value }) => value);
}

export async function lookUpP2pRecipients(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  phoneOrTaxId: string,
): Promise<P2pRecipient[]> {
  await authorizeLookup(dependencies, merchant);
  const identifiers = parseIdentifiers(phoneOrTaxId);
  if (identifiers.length === 0) {
    throw createFieldError('phoneOrTaxId', 'invalid_phone_or_tax_id');
  }
  const holders = await searchActiveHolders(dependencies.database, identifiers);
  const otherHolders = holders.filter(({ accountId }) => accountId !== merchant.accountId);
  if (otherHolders.length === 0) {
    const code = holders.length > 0 ? 'transfer_to_self' : 'recipient_not_found';
    throw createFieldError('phoneOrTaxId', code);
  }
  return otherHolders.map(({ accountId, legalName, tradeName, taxId }) => ({
    accountId,
    name: legalName,
    tradeName,
    maskedTaxId: maskTaxId(taxId),
  }));
}

async function getPayee({ pool }: Dependencies, recipientAccountId: string): Promise<Payee> {
  const holder = await findActiveHolder(pool, recipientAccountId);
  if (!holder) {
    throw new ApiError('recipient_not_found', `active account ${recipientAccountId} was not found`);
  }
  return {
    counterpartyAccountId: holder.accountId,
    destination: { kind: 'p2p', accountId: holder.accountId },
    ...describeAccountHolder(holder),
  };
}

export function sendP2p(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  request: P2pRequest,
): Promise<Movement> {
  return sendPayment(dependencies, merchant, {
    type: 'p2p_out',
    request,
    resolvePayment: async () => ({
      amountCents: request.amountCents,
      description: request.description,
      payee: await getPayee(dependencies, request.recipientAccountId),
    }),
  });
}
