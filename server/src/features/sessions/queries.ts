import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { SessionMerchant } from '../auth/queries';
import type { Session } from './schemas';

const ACTIVITY_RESOLUTION_MS = 60_000;

const lastActivityTime = sql<Date>`coalesce(last_active_at, created_at)`;

/** Returns the caller's session, then the others by their last activity. */
export function listSessions(
  database: Database,
  { userId, sessionId }: SessionMerchant,
  now: Date,
): Promise<Session[]> {
  return database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', lastActivityTime.as('lastActiveAt')])
    .select(sql<boolean>`id = ${sessionId}`.as('isCurrent'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('isCurrent', 'desc')
    .orderBy(lastActivityTime, 'desc')
    .execute();
}

/** Writes at most once a minute for a session. */
export async function recordSessionActivity(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastActiveAt: now })
    .where('id', '=', sessionId)
    .where(lastActivityTime, '<=', new Date(now.getTime() - ACTIVITY_RESOLUTION_MS))
    .execute();
}

/** Returns undefined when the user has no such session. */
export function deleteUserSession(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<{ id: string } | undefined> {
  return database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirst();
}

export async function deleteOtherSessions(
  database: Database,
  userId: string,
  keptSessionId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '<>', keptSessionId)
    .execute();
}
