import { findBillCode } from '../../../../src/view/screens/bills/findBillCode';

describe.each([
  ['a bank line', '00190.50095 40144.816069 06809.350314 3 37370000000100'],
  ['a bank line without its mask', '00190500954014481606906809350314337370000000100'],
  ['a utility line', '83640000001-1 33120138000-2 81288462711-6 08013618155-1'],
  ['a barcode', '00193373700000001000500940144816060680935031'],
])('%s', (_kind, code) => {
  it.each([
    ['after a date', `Vencimento: 16/01/2027\n${code}\nObrigado!`],
    ['after an amount', `Valor: R$ 289,90 ${code}`],
    ['before a date', `${code}\n16/01/2027`],
    ['in a formatted chat message', `[08/01, 14:30] Carla: 👇 _${code}_`],
    ['with typographic dashes', `2ª via: ${code.replace(/-/g, '\u2011')}`],
    ['with zero-width spaces', `2ª via: ${code.replace(/ /g, ' \u200b')}`],
    ['wrapped inside a group', `2ª via: ${code.slice(0, 8)}\n${code.slice(8)}`],
  ])('is found %s', (_description, message) => {
    expect(findBillCode(message)).toBe(code.replace(/\D/g, ''));
  });
});

it('finds nothing in a partial line', () => {
  expect(findBillCode('00190.50095 40144.816069')).toBeUndefined();
});
