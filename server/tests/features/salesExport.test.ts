import { expect, it } from 'vitest';
import { createCharge } from '../support/requests';
import { createMerchant, queueFault, requestAs } from '../support/server';

async function exportLines(merchant, locale) {
  const response = await requestAs(merchant)
    .get('/sales/export')
    .set('Accept-Language', locale)
    .expect(200);
  return response.text.trimEnd().split('\n').slice(1);
}

it.each([
  [
    'pt-BR',
    '08/01/2027;14:00:00;Venda digitada;Crédito;1;Aprovada;Vestido;;MASTERCARD •••• 4444;100,00;3,49;100,00;3,49;96,51;0,00;11/01/2027;;;',
  ],
  [
    'en-US',
    '2027-01-08,14:00:00,Typed card,Credit,1,Approved,Vestido,,MASTERCARD •••• 4444,100.00,3.49,100.00,3.49,96.51,0.00,2027-01-11,,,',
  ],
])('writes a sale for %s', async (locale, expectedCells) => {
  const merchant = await createMerchant();
  const { body: sale } = await createCharge(merchant, { description: 'Vestido' });

  expect(await exportLines(merchant, locale)).toEqual([`${expectedCells}${sale.id}`]);
});

it('leaves gross, fees and net empty for a declined sale', async () => {
  const merchant = await createMerchant();
  queueFault('decline');
  await createCharge(merchant);

  const [line] = await exportLines(merchant, 'en-US');

  expect(line).toContain(',100.00,3.49,,,,,');
});
