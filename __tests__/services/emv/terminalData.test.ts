import { formatHex, parseHex } from '../../../src/services/emv/bytes';
import { buildTerminalData, fillDol } from '../../../src/services/emv/terminalData';

const terminalData = buildTerminalData({
  amountCents: 123_456,
  cardFunding: 'credit',
  date: '2027-01-08',
  unpredictableNumber: 'a1b2c3d4',
});

it.each([
  ['the amount', '9F02 06', '000000123456'],
  ['BRL and Brazil', '5F2A 02 9F1A 02', '09860076'],
  ['the date', '9A 03', '270108'],
  ['zeros for an unknown tag', '9F7C 03', '000000'],
  ['a number padded on the left', '5F2A 03', '000986'],
  ['a number truncated on the left', '9F02 04', '00123456'],
  ['a binary value padded on the right', '9F37 05', 'A1B2C3D400'],
  ['a binary value truncated on the right', '9F37 02', 'A1B2'],
  ['nothing for a length of zero', '9F02 00', ''],
])('fills in %s', (_, dol, expectedData) => {
  expect(formatHex(fillDol(parseHex(dol), terminalData))).toBe(expectedData);
});
