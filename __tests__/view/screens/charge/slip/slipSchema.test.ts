import { i18n } from '../../../../../src/shared/i18n/i18n';
import { createSlipSchema } from '../../../../../src/view/screens/charge/slip/slipSchema';

function parseSlip(fields) {
  return createSlipSchema(i18n.getFixedT('en')).safeParse({
    payerName: 'Carla Tavares',
    payerTaxId: '111.777.888-61',
    dueDate: '2027-01-11',
    ...fields,
  });
}

it('normalizes a pasted payer', () => {
  const result = parseSlip({
    payerName: ' Carla\u00a0Tavares\n',
    payerTaxId: '12.abc.345/01de-35',
  });

  expect(result.data).toMatchObject({ payerName: 'Carla Tavares', payerTaxId: '12ABC34501DE35' });
});

it.each([
  [1, '2027-01-09'],
  [60, '2027-03-09'],
])('accepts a due date %i days ahead', (_dayCount, dueDate) => {
  expect(parseSlip({ dueDate }).success).toBe(true);
});

it.each([
  [{ payerName: ' ' }, 'payerName'],
  [{ payerTaxId: '111.777.888-62' }, 'payerTaxId'],
  [{ dueDate: '2027-01-08' }, 'dueDate'],
  [{ dueDate: '2027-03-10' }, 'dueDate'],
])('refuses %j at %s', (fields, expectedField) => {
  expect(parseSlip(fields).error?.issues).toMatchObject([{ path: [expectedField] }]);
});
