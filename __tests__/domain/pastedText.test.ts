import {
  normalizeMobileNumber,
  normalizePastedText,
  normalizeTaxId,
  removeSeparators,
} from '../../domain/pastedText';

describe('normalizePastedText', () => {
  it.each([
    ['trims', '\t Rua A \r\n', 'Rua A'],
    ['collapses whitespace', 'Rua\u00a0\n A', 'Rua A'],
    ['removes invisible characters', '\ufeff\u2066Ru\u200ba\u2069', 'Rua'],
    ['removes a joiner between letters', 'Ru\u200da', 'Rua'],
    ['keeps the joiner of an emoji', 'Doces 👩\u200d🍳', 'Doces 👩\u200d🍳'],
    ['replaces typographic dashes', '1\u20112\u20133', '1-2-3'],
  ])('%s', (_description, text, expectedText) => {
    expect(normalizePastedText(text)).toBe(expectedText);
  });
});

describe('removeSeparators', () => {
  it('removes the characters of a mask', () => {
    expect(removeSeparators('1.2/3-4 5')).toBe('12345');
  });

  it('keeps a mistyped character', () => {
    expect(removeSeparators('1O.2#')).toBe('1O2#');
  });
});

describe('normalizeTaxId', () => {
  it('removes the mask and converts letters to upper case', () => {
    expect(normalizeTaxId('uk.vdk.9ft/y4a7-17')).toBe('UKVDK9FTY4A717');
  });

  it.each([
    ['CPF: 529.982.247-25', '52998224725'],
    ['cnpj\u00a011.222.333/0001-81', '11222333000181'],
    ['CPF/CNPJ:\n529.982.247-25', '52998224725'],
  ])('removes the label of %j', (text, expectedTaxId) => {
    expect(normalizeTaxId(text)).toBe(expectedTaxId);
  });

  it('keeps the letters of a CNPJ that starts like a label', () => {
    expect(normalizeTaxId('CPF12345000190')).toBe('CPF12345000190');
  });
});

describe('normalizeMobileNumber', () => {
  it.each([
    '(48) 99123-0456',
    '48 9 9123 0456',
    '048 99123-0456',
    '+55 48 99123-0456',
    '+55 (048) 99123-0456',
    '5548991230456',
    '005548991230456',
  ])('reduces %s to area code and number', text => {
    expect(normalizeMobileNumber(text)).toBe('48991230456');
  });

  it('keeps area code 55', () => {
    expect(normalizeMobileNumber('55 99123-0456')).toBe('55991230456');
  });

  it.each(['99123-0456', '(48) 3222-0456', '+55 99123-0456', '+1 292 555 0143', '48 99123-045x'])(
    'returns null for %s',
    text => {
      expect(normalizeMobileNumber(text)).toBeNull();
    },
  );
});
