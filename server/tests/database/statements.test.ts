import { expect, it } from 'vitest';
import { executeAtomically, queryRow } from '../../src/database/statements';
import { database, dependencies } from '../support/server';

function buildDivision(divisor) {
  return { name: 'divide', text: 'select 12 / $1::integer as quotient', values: [divisor] };
}

it('rolls back the statements that precede a failing one', async () => {
  const insert = { name: 'insert', text: `insert into rate_limits values ('key')`, values: [] };

  const transaction = executeAtomically(dependencies.pool, [insert, buildDivision(0)]);

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await database.selectFrom('rateLimits').selectAll().execute()).toEqual([]);
});

it('prepares a statement whose first use was in an aborted transaction', async () => {
  const statement = { name: 'selectOne', text: 'select 1', values: [] };
  await expect(
    executeAtomically(dependencies.pool, [buildDivision(0), statement, statement]),
  ).rejects.toThrow();

  await expect(executeAtomically(dependencies.pool, [statement])).resolves.toBeUndefined();
});

it('gives each statement of a batch its own row or error', async () => {
  const results = await Promise.allSettled(
    [3, 0, 4].map(divisor => queryRow(dependencies.pool, buildDivision(divisor))),
  );

  expect(results).toMatchObject([
    { value: { quotient: 4 } },
    { status: 'rejected' },
    { value: { quotient: 3 } },
  ]);
});
