import { readFile } from 'node:fs/promises';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../../dev/databases';
import { listLedgerViolations } from '../../dev/ledgerAudit';
import { connectDatabase } from '../../src/database/connection';
import { createMigrator, migrateDatabase } from '../../src/database/migrations';
import { getMerchant } from '../../src/features/merchants/queries';
import { listSaleRows } from '../../src/features/salesHistory/queries';
import { createLogger } from '../../src/logger';

const MERCHANT_ID = '01a2f7ae-4e14-70af-bab0-629100d43c93';
const DELETED_APPLICANT_ID = '01a2f7ae-6000-7000-8000-000000000001';
const DELETED_HOLDER_ID = '01a2f7ae-6000-7000-8000-000000000002';

describe('a database stored under migration 007', () => {
  let databaseUrl;
  let pool;
  let database;

  beforeEach(async () => {
    databaseUrl = await createEmptyDatabase();
    ({ pool, database } = connectDatabase(databaseUrl, createLogger('error')));
    await createMigrator(database).migrateTo('007_accounts.sql');
    await pool.query(await readFile(new URL('version007.sql', import.meta.url), 'utf8'));
  });

  afterEach(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });

  function readStoredRows() {
    const tables = ['merchants', 'accounts', 'sales', 'charges', 'movements', 'ledgerEntries'];
    return Promise.all(
      tables.map(table => database.selectFrom(table).selectAll().orderBy('id').execute()),
    );
  }

  it('keeps its rows', async () => {
    const storedRows = await readStoredRows();

    await migrateDatabase(pool, database);

    expect(await readStoredRows()).toMatchObject(storedRows);
  });

  it('passes the ledger audit', async () => {
    await migrateDatabase(pool, database);

    expect(await listLedgerViolations(pool)).toEqual([]);
  });

  it.each([
    ['vestido', 28_990],
    ['tavares', 64_000],
  ])('finds a stored sale by %j', async (search, grossCents) => {
    await migrateDatabase(pool, database);

    const page = await listSaleRows(database, MERCHANT_ID, { search, limit: 30 });

    expect(page.items).toMatchObject([{ grossCents }]);
  });

  describe('with deleted merchants', () => {
    beforeEach(async () => {
      await pool.query(await readFile(new URL('version007Deletions.sql', import.meta.url), 'utf8'));
    });

    it("erases an applicant's address and nothing else", async () => {
      const storedApplicant = await getMerchant(database, DELETED_APPLICANT_ID);

      await migrateDatabase(pool, database);

      expect(await getMerchant(database, DELETED_APPLICANT_ID)).toEqual({
        ...storedApplicant,
        address: { postalCode: '', street: '', number: '', district: '', city: '', state: '' },
      });
    });

    it("retains a former account holder's registration", async () => {
      const storedHolder = await getMerchant(database, DELETED_HOLDER_ID);

      await migrateDatabase(pool, database);

      expect(await getMerchant(database, DELETED_HOLDER_ID)).toEqual(storedHolder);
    });
  });
});
