import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPixCode, parsePixCode } from '../../src/formats/pixCode';
import { arbitraryText, PROPERTY_OPTIONS } from './arbitraries';

const CODE =
  '00020126420014br.gov.bcb.pix0120caixa@flores.example520400005303986540564.905802BR5919Flores da Conceicao6007Niteroi62110507VENDA776304558A';

describe('parsePixCode', () => {
  it('reads every field of a static code', () => {
    expect(parsePixCode(CODE)).toEqual({
      valid: true,
      kind: 'static',
      key: 'caixa@flores.example',
      keyType: 'email',
      url: null,
      amountCents: 6_490,
      merchantName: 'Flores da Conceicao',
      merchantCity: 'Niteroi',
      txid: 'VENDA77',
      description: null,
    });
  });

  it('ignores the amount and txid of a dynamic code', () => {
    const code =
      '00020126410014br.gov.bcb.pix2519psp.example/cob/Zx952040000530398654043.005802BR5906Flores6007Niteroi62060502A163047892';

    expect(parsePixCode(code)).toMatchObject({
      kind: 'dynamic',
      url: 'psp.example/cob/Zx9',
      amountCents: null,
      txid: null,
    });
  });

  it.each([
    ['non-breaking spaces', CODE.replaceAll(' ', '\u00a0')],
    ['an inserted line break', CODE.replace('@', '\r\n@')],
    ['an indented second line', CODE.replace('@', '\n    @')],
    ['a line break instead of a space', CODE.replace(' ', '\n')],
    ['a zero-width space', CODE.replace('@', '\u200b@')],
    ['a lower-case checksum', CODE.replace('558A', '558a')],
    ['a message around it', `Segue o Pix\n${CODE}\nObrigada!`],
    ['a message whose line breaks were dropped', `Segue o Pix${CODE}Obrigada!`],
    ["a chat app's italics", `_${CODE}_`],
    ['a number that looks like a checksum after it', `${CODE} Pedido 63041234`],
    ['a number that looks like a format indicator before it', `Pedido 000201\n${CODE}`],
    ['a second copy', CODE + CODE],
  ])('accepts a code pasted with %s', (_description, text) => {
    expect(parsePixCode(text)).toMatchObject({ valid: true, merchantName: 'Flores da Conceicao' });
  });

  it.each([
    [
      'an amount without decimals',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example520400005303986540175802BR5906Flores6007Niteroi630448F4',
      { amountCents: 700 },
    ],
    [
      'an amount with one decimal',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example52040000530398654037.35802BR5906Flores6007Niteroi6304D938',
      { amountCents: 730 },
    ],
    [
      'a zero amount as an open amount',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example520400005303986540105802BR5906Flores6007Niteroi6304D607',
      { amountCents: null },
    ],
    [
      'accented text',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example5204000053039865802BR5906Flores6007Niterói6304A90B',
      { merchantCity: 'Niterói' },
    ],
    [
      'an upper-case identifier in template 51',
      '00020151420014BR.GOV.BCB.PIX0120caixa@flores.example5204000053039865802BR5906Flores6007Niteroi63049BEE',
      { key: 'caixa@flores.example' },
    ],
    [
      'a key of 11 ambiguous digits as a CPF',
      '00020126330014br.gov.bcb.pix0111219987654315204000053039865802BR5906Flores6007Niteroi63048155',
      { keyType: 'cpf' },
    ],
  ])('reads %s', (_description, code, expectedFields) => {
    expect(parsePixCode(code)).toMatchObject(expectedFields);
  });

  it.each([
    ['a Pix key', 'unknown_format', 'caixa@flores.example'],
    ['text over the length limit', 'unknown_format', CODE.padEnd(2_001)],
    ['a truncated code', 'incomplete', CODE.slice(0, -2)],
    ['an edited amount', 'wrong_checksum', CODE.replace('64.90', '14.90')],
    [
      'two amounts',
      'malformed',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example520400005303986540115802BR5906Flores6007Niteroi540196304B609',
    ],
    [
      'a length past the end of the code',
      'malformed',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example5204000053039865802BR5906Flores6007Niteroi61996304BEFE',
    ],
    [
      'a missing city',
      'malformed',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example5204000053039865802BR5906Flores63043AEC',
    ],
    [
      'another currency',
      'not_payable',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example5204000053039785802BR5906Flores6007Niteroi63040FB5',
    ],
    [
      'a negative amount',
      'not_payable',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example5204000053039865402-55802BR5906Flores6007Niteroi6304A0B2',
    ],
    [
      'a fraction of a cent',
      'not_payable',
      '00020126420014br.gov.bcb.pix0120caixa@flores.example52040000530398654051.0055802BR5906Flores6007Niteroi6304D7CA',
    ],
    [
      'an invalid key',
      'not_payable',
      '00020126270014br.gov.bcb.pix0105caixa5204000053039865802BR5906Flores6007Niteroi63048AAB',
    ],
    [
      'another payment scheme',
      'not_payable',
      '00020126390011com.example0120caixa@flores.example5204000053039865802BR5906Flores6007Niteroi6304A404',
    ],
  ])('rejects %s as %s', (_description, reason, text) => {
    expect(parsePixCode(text)).toEqual({ valid: false, reason });
  });

  it('rejects arbitrary text after the format indicator without throwing', () => {
    const property = fc.property(arbitraryText, text => {
      expect(parsePixCode(`000201${text}63040000`).valid).toBe(false);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createPixCode', () => {
  const recipient = {
    key: 'caixa@flores.example',
    merchantName: 'Flores da Conceição',
    merchantCity: 'Niterói',
  };

  it('writes a static code without accents', () => {
    expect(createPixCode({ ...recipient, amountCents: 6_490, txid: 'VENDA77' })).toBe(CODE);
  });

  it('leaves the amount open when amountCents is null', () => {
    const code = createPixCode({ ...recipient, amountCents: null });

    expect(parsePixCode(code)).toMatchObject({ amountCents: null });
  });

  it('carries a description', () => {
    const code = createPixCode({ ...recipient, description: 'Buquê' });

    expect(parsePixCode(code)).toMatchObject({ description: 'Buque' });
  });

  it('keeps the leading zeros of the checksum', () => {
    expect(createPixCode({ ...recipient, amountCents: 835 })).toMatch(/630400D1$/);
  });

  it('cuts the name to 25 characters and the city to 15', () => {
    const code = createPixCode({
      ...recipient,
      merchantName: 'Floricultura Nossa Senhora da Conceição',
      merchantCity: 'Campos dos Goytacazes',
    });

    expect(parsePixCode(code)).toMatchObject({
      merchantName: 'Floricultura Nossa Senhor',
      merchantCity: 'Campos dos Goyt',
    });
  });

  it('throws for an invalid key', () => {
    expect(() => createPixCode({ ...recipient, key: 'caixa' })).toThrow(RangeError);
  });

  it('writes an ASCII code that parses back, for any amount, name, city and description', () => {
    const inputs = fc.record({
      key: fc.uuid(),
      merchantName: arbitraryText,
      merchantCity: arbitraryText,
      description: arbitraryText,
      amountCents: fc.integer({ min: 1, max: 99_999_999_999 }),
      txid: fc.stringMatching(/^[A-Za-z\d]{1,25}$/),
    });
    const property = fc.property(inputs, input => {
      const code = createPixCode(input);

      const { key, amountCents, txid } = input;
      expect(code).toMatch(/^[ -~]+$/);
      expect(parsePixCode(code)).toMatchObject({ valid: true, key, amountCents, txid });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
