import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createCsvDownload } from '../../src/http/csv';
import { iterateBatches } from '../../src/http/pagination';

const CURSOR = '1799427600000_01900000-0000-7000-8000-000000000000';

async function writeColumn(type, language, fetchBatch) {
  const { content } = createCsvDownload({
    fileName: 'values.csv',
    language,
    columns: [{ header: 'Value', type, getValue: value => value }],
    batches: iterateBatches(fetchBatch),
  });
  return (await buffer(content)).toString();
}

it.each([
  ['hundredths', -1_250, 'pt', '-12,50'],
  ['hundredths', 5, 'en', '0.05'],
  ['date', '2027-01-31', 'pt', '31/01/2027'],
  ['time', new Date('2027-02-01T00:30:00Z'), 'en', '21:30:00'],
  ['text', '=SUM(A1)', 'pt', "'=SUM(A1)"],
  ['text', '-1+1', 'pt', "'-1+1"],
  ['text', 'a;=1', 'en', '"a;=1"'],
  ['text', 'Aro 29", azul', 'en', '"Aro 29"", azul"'],
])('writes the %s %j in %s as %s', async (type, value, language, expectedCell) => {
  const csv = await writeColumn(type, language, async () => ({ items: [value], nextCursor: null }));

  expect(csv).toBe(`\ufeffValue\n${expectedCell}\n`);
});

it('writes every batch under one header', async () => {
  const csv = await writeColumn('integer', 'en', async ({ cursor }) =>
    cursor ? { items: [3], nextCursor: null } : { items: [1, 2], nextCursor: CURSOR },
  );

  expect(csv).toBe('\ufeffValue\n1\n2\n3\n');
});
