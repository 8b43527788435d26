import {
  formatBillLine,
  isBillLineComplete,
  wrapBillLine,
} from '../../../../src/view/screens/bills/billLineInput';

const BANK_LINE = '00190.50095 40144.816069 06809.350314 3 37370000000100';
const UTILITY_LINE = '83640000001-1 33120138000-2 81288462711-6 08013618155-1';

describe('formatBillLine', () => {
  it.each([
    ['47 digits', '00190500954014481606906809350314337370000000100', BANK_LINE],
    ['48 digits', '836400000011331201380002812884627116080136181551', UTILITY_LINE],
    ['a partial line', '001905009540', '00190.50095 40'],
    ['a line with a label and line breaks', `Linha digitável:\n${UTILITY_LINE}\n`, UTILITY_LINE],
    ['a line below a due date', `Vencimento: 16/01/2027\n${BANK_LINE}`, BANK_LINE],
    ['non-breaking spaces', BANK_LINE.replace(/ /g, '\u00a0'), BANK_LINE],
  ])('groups %s', (_name, text, expectedLine) => {
    expect(formatBillLine(text)).toBe(expectedLine);
  });

  it('keeps a digit beyond the length of the line', () => {
    expect(formatBillLine(`${BANK_LINE}7`)).toBe(`${BANK_LINE}7`);
  });

  it('keeps the last digit when one is inserted into a full line', () => {
    expect(formatBillLine(UTILITY_LINE.replace('155-1', '1557-1'))).toMatch(/08013618155-71$/);
  });

  it('drops a trailing separator, so that backspace always deletes a digit', () => {
    expect(formatBillLine('00190.')).toBe('00190');
  });
});

describe('wrapBillLine', () => {
  it.each([
    [1, '83640000001-1\n33120138000-2\n81288462711-6\n08013618155-1'],
    [2, '83640000001-1 33120138000-2\n81288462711-6 08013618155-1'],
  ])('breaks a utility line after every %i blocks', (blocksPerRow, expectedText) => {
    expect(wrapBillLine(UTILITY_LINE, blocksPerRow)).toBe(expectedText);
  });

  it('keeps the general check digit of a bank slip in the last block', () => {
    expect(wrapBillLine(BANK_LINE, 1)).toBe(
      '00190.50095\n40144.816069\n06809.350314\n3 37370000000100',
    );
  });
});

describe('isBillLineComplete', () => {
  it.each([
    [BANK_LINE, true],
    [UTILITY_LINE, true],
    [UTILITY_LINE.slice(0, -1), false],
    [`${BANK_LINE}7`, false],
    ['', false],
  ])('"%s" gives %s', (line, isComplete) => {
    expect(isBillLineComplete(line)).toBe(isComplete);
  });
});

it('takes only the line from a pasted message', () => {
  const message =
    'R$289.90, due on 01/16/2027. Line: 23799063613373383937971570448317116700000020000 https://tilim.example/slip/7';

  expect(formatBillLine(message)).toBe('23799.06361 33733.839379 71570.448317 1 16700000020000');
});
