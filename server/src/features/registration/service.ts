import {
  DOCUMENT_KINDS,
  getBirthOrOpeningDateViolation,
  getLegalNameViolation,
  getTaxType,
} from '../../../../domain/identity';
import { getBusinessDate } from '../../../../domain/isoDate';
import type { DatabaseTransaction } from '../../database/connection';
import { violatesConstraint } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { ApiError, createFieldError } from '../../http/ApiError';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import type { SessionToken } from '../auth/schemas';
import { hashPassword } from '../auth/secrets';
import { createSession } from '../auth/service';
import { listDocuments } from '../documents/queries';
import {
  insertMerchant,
  lockMerchant,
  updateMerchant,
  type MerchantRow,
} from '../merchants/queries';
import { isTaxIdReserved } from './queries';
import type { ApplicationRequest, RegistrationRequest } from './schemas';

// Editing shares the limit, because it also tells whether an e-mail or a tax ID is taken.
const APPLICATION_RATE_LIMIT: RateLimit = {
  name: 'applicationByAddress',
  maxAttempts: 60,
  windowSeconds: 3600,
};

/** Applies the rules that depend on the tax type, the date or other merchants. */
async function validateApplication(
  { pool, database, clock }: Dependencies,
  application: ApplicationRequest,
  clientAddress: string,
): Promise<Pick<MerchantRow, keyof ApplicationRequest | 'taxType'>> {
  const { legalName, tradeName, taxId, birthOrOpeningDate, address } = application;
  const taxType = getTaxType(taxId);
  const nameViolation = getLegalNameViolation(legalName, taxType);
  if (nameViolation) {
    throw createFieldError('legalName', nameViolation);
  }
  const today = getBusinessDate(clock.now());
  const dateViolation = getBirthOrOpeningDateViolation(birthOrOpeningDate, taxType, today);
  if (dateViolation) {
    throw createFieldError('birthOrOpeningDate', dateViolation);
  }
  await consumeAttempt(pool, APPLICATION_RATE_LIMIT, clientAddress);
  if (await isTaxIdReserved(database, taxId)) {
    throw createFieldError('taxId', 'tax_id_taken');
  }
  return {
    ...application,
    taxType,
    tradeName: tradeName || null,
    address: { ...address, complement: address.complement || undefined },
  };
}

function rethrowAsFieldError(error: unknown): never {
  if (violatesConstraint(error, 'merchants_email_unique')) {
    throw createFieldError('email', 'email_taken');
  }
  if (violatesConstraint(error, 'merchants_tax_id_unique')) {
    throw createFieldError('taxId', 'tax_id_taken');
  }
  throw error;
}

/** The lock keeps the data and the photos from changing once a reviewer can see them. */
export async function lockEditableApplication(
  transaction: DatabaseTransaction,
  merchantId: string,
): Promise<void> {
  const { status } = await lockMerchant(transaction, merchantId);
  if (status !== 'draft' && status !== 'rejected') {
    throw new ApiError(
      'application_not_editable',
      `merchant status must be draft or rejected, is ${status}`,
    );
  }
}

export async function registerMerchant(
  dependencies: Dependencies,
  { password, deviceName, ...application }: RegistrationRequest,
  clientAddress: string,
): Promise<SessionToken> {
  const { database, clock } = dependencies;
  const profile = await validateApplication(dependencies, application, clientAddress);
  const passwordHash = await hashPassword(password);
  const { userId } = await database
    .transaction()
    .execute(transaction =>
      insertMerchant(transaction, {
        ...profile,
        passwordHash,
        status: 'draft',
        createdAt: clock.now(),
      }),
    )
    .catch(rethrowAsFieldError);
  return createSession(dependencies, userId, deviceName);
}

export async function updateApplication(
  dependencies: Dependencies,
  merchantId: string,
  application: ApplicationRequest,
  clientAddress: string,
): Promise<void> {
  const profile = await validateApplication(dependencies, application, clientAddress);
  await dependencies.database.transaction().execute(async transaction => {
    await lockEditableApplication(transaction, merchantId);
    await updateMerchant(transaction, merchantId, profile).catch(rethrowAsFieldError);
  });
}

export function submitApplication(
  { database, clock }: Dependencies,
  merchantId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockEditableApplication(transaction, merchantId);
    const documents = await listDocuments(transaction, merchantId);
    if (documents.length < DOCUMENT_KINDS.length) {
      throw new ApiError(
        'documents_missing',
        `documents ${DOCUMENT_KINDS.join(', ')} are required`,
      );
    }
    await updateMerchant(transaction, merchantId, {
      status: 'pending_review',
      rejectReason: null,
      submittedAt: clock.now(),
    }).catch(rethrowAsFieldError);
  });
}
