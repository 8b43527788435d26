import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { maskTaxId, parseTaxId } from '../../src/formats/taxId';
import { arbitraryText, PROPERTY_OPTIONS } from './arbitraries';

describe('parseTaxId', () => {
  it.each(['00731582403', '007.315.824-03', '007 315 824/03', '\u200e007.315.824\u201303\r\n'])(
    'normalizes the CPF %j',
    text => {
      expect(parseTaxId(text)).toEqual({
        valid: true,
        taxType: 'CPF',
        normalized: '00731582403',
        formatted: '007.315.824-03',
      });
    },
  );

  it.each([
    ['35.068.139/5781-53', '35068139578153', '35.068.139/5781-53'],
    ['ukvdk9fty4a717', 'UKVDK9FTY4A717', 'UK.VDK.9FT/Y4A7-17'],
  ])('normalizes the CNPJ %s', (text, normalized, formatted) => {
    expect(parseTaxId(text)).toEqual({ valid: true, taxType: 'CNPJ', normalized, formatted });
  });

  it.each([
    ['a wrong CPF check digit', '007.315.824-04'],
    ['a wrong CNPJ check digit', 'UK.VDK.9FT/Y4A7-18'],
    ['a CPF without its leading zeros', '731582403'],
    ['repeated digits', '777.777.777-77'],
    ['an extra letter', '007.315.824-03x'],
    ['an extra symbol', '35.068.139#5781-53'],
  ])('rejects %s', (_description, text) => {
    expect(parseTaxId(text)).toEqual({ valid: false });
  });

  it('rejects arbitrary text without throwing', () => {
    const property = fc.property(arbitraryText, text => {
      expect(parseTaxId(text).valid).toBe(false);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('maskTaxId', () => {
  it('hides the first three and last two digits of a CPF', () => {
    expect(maskTaxId('00731582403')).toBe('***.315.824-**');
  });

  it('shows a CNPJ whole', () => {
    expect(maskTaxId('UKVDK9FTY4A717')).toBe('UK.VDK.9FT/Y4A7-17');
  });
});
