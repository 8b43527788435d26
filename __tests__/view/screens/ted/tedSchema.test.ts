import { i18n } from '../../../../src/shared/i18n/i18n';
import { createTedSchema } from '../../../../src/view/screens/ted/tedSchema';

const schema = createTedSchema(i18n.getFixedT('en'));
const BANK_ACCOUNT = {
  bankCode: '001',
  branch: '1234',
  accountNumber: '12345-6',
  accountType: 'checking',
  holderName: 'Joana Ribeiro',
  holderTaxId: '52998224725',
};

it.each([
  ['branch', '12', '0012'],
  ['branch', '1234-5', '1234'],
  ['accountNumber', '45.678-x', '45678-X'],
  ['accountNumber', '123456', '12345-6'],
  ['holderName', ' Joana\u00a0 Ribeiro\n', 'Joana Ribeiro'],
  ['holderTaxId', '529.982.247-25', '52998224725'],
  ['holderTaxId', '12.abc.345/01de-35', '12ABC34501DE35'],
])('reads the %s %j as %s', (field, text, expectedValue) => {
  expect(schema.parse({ ...BANK_ACCOUNT, [field]: text })[field]).toBe(expectedValue);
});

it.each([
  ['bankCode', '', 'Choose a bank from the list.'],
  ['branch', '12345', 'Enter the branch with up to 4 digits.'],
  ['accountNumber', '12A45-6', 'Include the check digit, like 12345-6.'],
  ['holderName', '  ', "Enter the holder's name."],
  ['holderTaxId', '529.982.247-26', expect.stringContaining('CPF')],
])('refuses the %s %j', (field, text, message) => {
  const { error } = schema.safeParse({ ...BANK_ACCOUNT, [field]: text });

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});
