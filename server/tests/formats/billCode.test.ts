import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseBillCode } from '../../src/formats/billCode';
import { arbitraryText, PROPERTY_OPTIONS } from './arbitraries';

const REFERENCE_DATE = '2027-03-01';
const SLIP_LINE = '07795.55010 23987.000041 41200.317000 4 17510000048750';
const SLIP_BARCODE = '07794175100000487505550123987000044120031700';
const UTILITY_LINE = '82670000001-9 34720097202-9 70315000044-5 55667788990-0';
const UTILITY_BARCODE = '82670000001347200972027031500004455667788990';

describe('bank slip', () => {
  it.each([
    ['digitable line', SLIP_LINE],
    ['barcode', SLIP_BARCODE],
    ['line copied from a PDF', `\ufeff${SLIP_LINE.replaceAll(' ', '\u00a0\n')}`],
  ])('reads the %s', (_description, text) => {
    expect(parseBillCode(text, REFERENCE_DATE)).toEqual({
      valid: true,
      kind: 'bankSlip',
      barcode: SLIP_BARCODE,
      digitableLine: '07795550102398700004141200317000417510000048750',
      amountCents: 48_750,
      dueDate: '2027-03-15',
    });
  });

  it.each([
    ['2002-07-01', '2002-07-24'],
    ['2036-10-12', '2027-03-15'],
    ['2036-10-13', '2051-11-04'],
  ])('on %s reads factor 1751 as %s', (referenceDate, dueDate) => {
    expect(parseBillCode(SLIP_LINE, referenceDate)).toMatchObject({ dueDate });
  });

  it('has no due date when the factor is 0000', () => {
    const barcode = '07798000000000487505550123987000044120031700';

    expect(parseBillCode(barcode, REFERENCE_DATE)).toMatchObject({ dueDate: null });
  });

  it.each([
    ['the amount field is zero', '07793175100000000005550123987000044120031700'],
    ['the currency is not the real', '98808000000182361205550123987000044120031700'],
  ])('has no amount when %s', (_description, barcode) => {
    expect(parseBillCode(barcode, REFERENCE_DATE)).toMatchObject({ amountCents: null });
  });

  it.each([
    [0, '07791175100000010155550123987000044120031700'],
    [1, '07791175100000010035550123987000044120031700'],
    [10, '07791175100000010065550123987000044120031700'],
  ])('accepts check digit 1 for modulo 11 remainder %i', (_remainder, barcode) => {
    expect(parseBillCode(barcode, REFERENCE_DATE).valid).toBe(true);
  });
});

describe('utility bill', () => {
  it.each([
    ['digitable line', UTILITY_LINE],
    ['barcode', UTILITY_BARCODE],
  ])('reads the %s', (_description, text) => {
    expect(parseBillCode(text, REFERENCE_DATE)).toEqual({
      valid: true,
      kind: 'utility',
      barcode: UTILITY_BARCODE,
      digitableLine: '826700000019347200972029703150000445556677889900',
      amountCents: 13_472,
      dueDate: null,
    });
  });

  it.each([
    [7, null, '82750000001-9 34720097202-9 70315000044-5 55667788990-0'],
    [8, 13_472, '82870000001-2 34720097202-8 70315000044-7 55667788990-6'],
    [9, null, '82950000001-7 34720097202-8 70315000044-7 55667788990-6'],
  ])('with value identifier %i has amountCents %s', (_identifier, amountCents, line) => {
    expect(parseBillCode(line, REFERENCE_DATE)).toMatchObject({ amountCents });
  });

  it.each([
    [0, 0, '85800000000100800972027031500004455667788990'],
    [0, 1, '85800000000100500972027031500004455667788990'],
    [1, 10, '85810000000100000972027031500004455667788990'],
  ])('accepts check digit %i for modulo 11 remainder %i', (_checkDigit, _remainder, barcode) => {
    expect(parseBillCode(barcode, REFERENCE_DATE).valid).toBe(true);
  });
});

describe('invalid text', () => {
  it.each([
    ['invalid_character', SLIP_LINE.replace('0', 'O')],
    ['wrong_length', `${SLIP_LINE}0`],
    ['wrong_length', UTILITY_LINE.slice(0, -1)],
    ['unknown_value_identifier', UTILITY_LINE.replace('826', '821')],
    ['wrong_block_1_check_digit', SLIP_LINE.replace('55010', '56010')],
    ['wrong_block_2_check_digit', SLIP_LINE.replace('23987', '32987')],
    ['wrong_block_3_check_digit', SLIP_LINE.replace('317000', '317001')],
    ['wrong_block_4_check_digit', UTILITY_LINE.replace('5566', '5567')],
    ['wrong_general_check_digit', SLIP_LINE.replace('48750', '48760')],
    ['wrong_general_check_digit', UTILITY_BARCODE.replace('5566', '5567')],
  ])('returns %s for %s', (reason, text) => {
    expect(parseBillCode(text, REFERENCE_DATE)).toEqual({ valid: false, reason });
  });

  it('rejects arbitrary text without throwing', () => {
    const property = fc.property(arbitraryText, text => {
      expect(parseBillCode(text, REFERENCE_DATE).valid).toBe(false);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
