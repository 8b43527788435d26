import type { Insertable, Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { createId } from '../../database/ids';
import type { AuditEntries } from '../../database/schema.generated';
import { fetchPage, type Page, type PageQuery } from '../../http/pagination';

type AuditEntry = Selectable<AuditEntries> & {
  reviewerEmail: string | null;
  merchantName: string | null;
};

export async function insertAuditEntry(
  transaction: DatabaseTransaction,
  entry: Omit<Insertable<AuditEntries>, 'id'>,
): Promise<void> {
  await transaction
    .insertInto('auditEntries')
    .values({ ...entry, id: createId() })
    .execute();
}

export function listAuditEntries(
  database: Database,
  { merchantId, ...pageQuery }: PageQuery & { merchantId?: string },
): Promise<Page<AuditEntry>> {
  const query = database
    .selectFrom('auditEntries')
    .selectAll()
    .select(({ selectFrom }) => [
      selectFrom('reviewers')
        .select('email')
        .whereRef('reviewers.id', '=', 'auditEntries.reviewerId')
        .as('reviewerEmail'),
      selectFrom('merchants')
        .select('legalName')
        .whereRef('merchants.id', '=', 'auditEntries.merchantId')
        .as('merchantName'),
    ]);
  return fetchPage(merchantId ? query.where('merchantId', '=', merchantId) : query, pageQuery);
}
