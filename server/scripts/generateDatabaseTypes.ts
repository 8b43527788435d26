import { generate, PostgresDialect } from 'kysely-codegen';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases';
import { connectDatabase } from '../src/database/connection';
import { createLogger } from '../src/logger';
import { resolveServerPath } from '../src/paths';

const databaseUrl = await createTemporaryDatabase();
const { pool, database } = connectDatabase(databaseUrl, createLogger('error'));
try {
  await generate({
    db: database.withoutPlugins(),
    dialect: new PostgresDialect(),
    outFile: resolveServerPath('src/database/schema.generated.ts'),
    includePattern: 'public.*',
    camelCase: true,
    typeMapping: { int8: 'number', date: 'string', timestamptz: 'Date' },
    customImports: {
      Address: '../features/merchants/schemas',
      DeclineReason: '../processor/cards',
      Destination: '../ledger/destination',
      FailureReason: '../ledger/movement',
      NotificationType: '../features/notifications/queries',
      Payee: '../features/outgoing/payee',
    },
    overrides: {
      columns: {
        'card_authorizations.decline_reason': 'DeclineReason | null',
        'lookups.payee': 'Payee',
        'merchants.address': 'Address',
        'movements.destination': 'Destination | null',
        'movements.failure_reason': 'FailureReason | null',
        'notifications.type': 'NotificationType',
        'sales.decline_reason': 'DeclineReason | null',
      },
    },
  });
} finally {
  await pool.end();
  await dropDatabase(databaseUrl);
}
