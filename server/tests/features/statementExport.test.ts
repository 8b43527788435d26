import { expect, it } from 'vitest';
import { depositMoney } from '../../dev/seed/sampleMerchant';
import { createMerchant, dependencies, queueFault, requestAs } from '../support/server';
import { sendTed } from '../support/transfers';

async function exportLines(merchant, language, query = {}) {
  const response = await requestAs(merchant)
    .get('/movements/export')
    .query(query)
    .set('Accept-Language', language)
    .expect('Content-Type', /text\/csv/);
  return response.text.trimEnd().split('\n');
}

it.each([
  ['pt-BR', "08/01/2027;14:00:00;TED;Concluída;-12,50;;'=1+1;***.777.888-**;Banco do Brasil;;"],
  ['en', "2027-01-08,14:00:00,TED,Completed,-12.50,,'=1+1,***.777.888-**,Banco do Brasil,,"],
])('keeps the name =1+1 as text and a debit as a number in %s', async (language, expectedStart) => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  const { body: ted } = await sendTed(merchant, { amountCents: 1_250, holderName: '=1+1' });

  const [, line] = await exportLines(merchant, language);

  expect(line).toBe(expectedStart + ted.id);
});

it('writes only the byte order mark and the header for an empty statement', async () => {
  expect(await exportLines(await createMerchant(), 'en')).toEqual([
    '\ufeffDate,Time,Type,Status,Amount,Amount not debited,Name,CPF/CNPJ,Institution,Message,Transaction ID',
  ]);
});

it('keeps a failed payment out of the Amount column', async () => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  queueFault('decline');
  await sendTed(merchant);

  const [, line] = await exportLines(merchant, 'en');

  expect(line).toContain(',Failed,,-80.00,');
});

it('applies the filter', async () => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  await sendTed(merchant);

  const [, ...lines] = await exportLines(merchant, 'en', { direction: 'in' });

  expect(lines).toEqual([expect.stringContaining(',Pix received,')]);
});

it('exports each movement once across batches', async () => {
  const merchant = await createMerchant();
  for (let amountCents = 1; amountCents <= 510; amountCents += 1) {
    await depositMoney(dependencies, merchant.accountId, amountCents);
  }

  const [, ...lines] = await exportLines(merchant, 'en');

  expect([lines.length, new Set(lines).size]).toEqual([510, 510]);
});
