import type { Database } from '../../database/connection';
import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import { consumeAttempt, restoreAttempt, type RateLimit } from '../../http/rateLimit';
import { createToken, hashPassword, hashToken, verifyPassword } from '../auth/secrets';
import { insertAuditEntry } from './auditQueries';
import {
  deleteExpiredReviewerSessions,
  deleteSessionsOfReviewer,
  findReviewerByEmail,
  insertReviewerSession,
  upsertReviewer,
} from './reviewerQueries';
import type { Credentials } from './schemas';

const SESSION_LIFETIME_MS = 8 * 60 * 60_000;
const EMAIL_RATE_LIMIT: RateLimit = { name: 'reviewerByEmail', maxAttempts: 5, windowSeconds: 900 };
const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'reviewerByAddress',
  maxAttempts: 30,
  windowSeconds: 900,
};

/** Creates a reviewer or, for a known e-mail, replaces the password and ends every session. */
export async function saveReviewer(
  database: Database,
  { email, password }: Credentials,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async transaction => {
    const reviewer = await upsertReviewer(transaction, { id: createId(), email, passwordHash });
    await deleteSessionsOfReviewer(transaction, reviewer.id);
  });
}

async function createReviewerSession(
  { database, clock }: Dependencies,
  reviewerId: string,
): Promise<string> {
  const token = createToken();
  const now = clock.now();
  await deleteExpiredReviewerSessions(database, now);
  await database.transaction().execute(async transaction => {
    await insertReviewerSession(transaction, {
      tokenHash: hashToken(token),
      reviewerId,
      expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
    });
    await insertAuditEntry(transaction, { reviewerId, action: 'signed_in', occurredAt: now });
  });
  return token;
}

/** Returns a session token, or undefined for wrong credentials. Only failures count to the limits. */
export async function signInReviewer(
  dependencies: Dependencies,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<string | undefined> {
  const { pool, database } = dependencies;
  await consumeAttempt(pool, ADDRESS_RATE_LIMIT, clientAddress);
  await consumeAttempt(pool, EMAIL_RATE_LIMIT, email);

  const reviewer = await findReviewerByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(reviewer?.passwordHash, password);
  if (!reviewer || !isPasswordCorrect) {
    return undefined;
  }

  await restoreAttempt(pool, ADDRESS_RATE_LIMIT, clientAddress);
  await restoreAttempt(pool, EMAIL_RATE_LIMIT, email);
  return createReviewerSession(dependencies, reviewer.id);
}
