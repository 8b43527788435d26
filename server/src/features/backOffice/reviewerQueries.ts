import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Reviewers, ReviewerSessions } from '../../database/schema.generated';

export type Reviewer = Pick<Selectable<Reviewers>, 'id' | 'email'>;

export function findReviewerByEmail(
  database: Database,
  email: string,
): Promise<Selectable<Reviewers> | undefined> {
  return database.selectFrom('reviewers').selectAll().where('email', '=', email).executeTakeFirst();
}

export function upsertReviewer(
  database: Database,
  reviewer: Insertable<Reviewers>,
): Promise<Reviewer> {
  return database
    .insertInto('reviewers')
    .values(reviewer)
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({ passwordHash: reviewer.passwordHash }),
    )
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

export function findSessionReviewer(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<Reviewer | undefined> {
  return database
    .selectFrom('reviewerSessions')
    .innerJoin('reviewers', 'reviewers.id', 'reviewerSessions.reviewerId')
    .select(['id', 'email'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function insertReviewerSession(
  database: Database,
  session: Insertable<ReviewerSessions>,
): Promise<void> {
  await database.insertInto('reviewerSessions').values(session).execute();
}

export async function deleteReviewerSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('reviewerSessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsOfReviewer(
  database: Database,
  reviewerId: string,
): Promise<void> {
  await database.deleteFrom('reviewerSessions').where('reviewerId', '=', reviewerId).execute();
}

export async function deleteExpiredReviewerSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('reviewerSessions').where('expiresAt', '<=', now).execute();
}
