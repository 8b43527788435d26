import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { consumeAttempt, restoreAttempt, type RateLimit } from '../../http/rateLimit';
import {
  findCredentials,
  findSessionMerchant,
  insertSession,
  isDeletedAccountToken,
  lockCredentials,
  type SessionMerchant,
} from './queries';
import type { SessionToken, SignInRequest } from './schemas';
import { createToken, hashToken, verifyPassword } from './secrets';

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;
const EMAIL_RATE_LIMIT: RateLimit = { name: 'signInByEmail', maxAttempts: 10, windowSeconds: 900 };
const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'signInByAddress',
  maxAttempts: 100,
  windowSeconds: 900,
};

export async function createSession(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  deviceName?: string,
): Promise<SessionToken> {
  const token = createToken();
  const createdAt = clock.now();
  await insertSession(database, {
    id: createId(),
    userId,
    tokenHash: hashToken(token),
    deviceName,
    createdAt,
    expiresAt: new Date(createdAt.getTime() + SESSION_LIFETIME_MS),
  });
  return { token };
}

export async function signIn(
  dependencies: Dependencies,
  { email, password, deviceName }: SignInRequest,
  clientAddress: string,
): Promise<SessionToken> {
  const { pool, database, clock } = dependencies;
  // Counting before the comparison keeps parallel guesses within the limits.
  await consumeAttempt(pool, ADDRESS_RATE_LIMIT, clientAddress);
  await consumeAttempt(pool, EMAIL_RATE_LIMIT, email);

  const credentials = await findCredentials(database, email);
  const isPasswordCorrect = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }

  await restoreAttempt(pool, ADDRESS_RATE_LIMIT, clientAddress);
  await restoreAttempt(pool, EMAIL_RATE_LIMIT, email);
  return database.transaction().execute(async transaction => {
    // Otherwise a sign-in that overlaps a recovery would get a session that it does not revoke.
    if (!(await lockCredentials(transaction, credentials))) {
      throw new ApiError('invalid_credentials', 'the password changed during sign-in');
    }
    return createSession({ database: transaction, clock }, credentials.userId, deviceName);
  });
}

export async function authenticateMerchant(
  { pool, database, clock }: Dependencies,
  authorizationHeader: string | undefined,
): Promise<SessionMerchant> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const merchant = token && (await findSessionMerchant(pool, hashToken(token), clock.now()));
  if (!merchant) {
    if (token && (await isDeletedAccountToken(database, hashToken(token)))) {
      throw new ApiError('unauthorized', 'the account was deleted', { isAccountDeleted: true });
    }
    throw new ApiError('unauthorized', 'the bearer token is missing, expired or revoked');
  }
  return merchant;
}
