import { expect, it } from 'vitest';
import { dependencies } from '../support/server';

it.each([
  'update ledger_entries set amount_cents = 0',
  'delete from ledger_entries',
  'truncate ledger_entries',
])('refuses "%s"', async statement => {
  await expect(dependencies.pool.query(statement)).rejects.toThrow('ledger_entries is append-only');
});
