import fc from 'fast-check';
import { concatBytes, formatHex, parseHex } from '../../../src/services/emv/bytes';
import { EmvError } from '../../../src/services/emv/EmvError';
import { encodeTlv, flattenTlv, parseDol, parseTlv } from '../../../src/services/emv/tlv';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const encodeObjects = objects =>
  concatBytes(objects.map(({ tag, value }) => encodeTlv(tag, value)));

const { tlvObject } = fc.letrec(getArbitrary => ({
  tlvObject: fc.oneof(
    { maxDepth: 3 },
    fc.record({
      tag: fc.constantFrom('5A', '82', '5F24', '9F26', 'DF8116'),
      value: fc.uint8Array({ maxLength: 300, size: 'max' }),
      children: fc.constant([]),
    }),
    fc
      .record({
        tag: fc.constantFrom('6F', '70', 'A5', 'BF0C'),
        children: fc.array(getArbitrary('tlvObject'), { maxLength: 3 }),
      })
      .map(({ tag, children }) => ({ tag, children, value: encodeObjects(children) })),
  ),
}));

describe('parseTlv', () => {
  it.each([
    ['a one-byte tag', '82 02 1980', [['82', '1980']]],
    ['a two-byte tag', '9F36 02 0001', [['9F36', '0001']]],
    ['a three-byte tag', 'DF8116 01 1B', [['DF8116', '1B']]],
    ['an empty value', '5A 00', [['5A', '']]],
    ['a one-byte long length', `90 8180 ${'AB'.repeat(128)}`, [['90', 'AB'.repeat(128)]]],
    ['a two-byte long length', `90 820100 ${'AB'.repeat(256)}`, [['90', 'AB'.repeat(256)]]],
    ['padding', '00 82 02 1980 FF FF', [['82', '1980']]],
    [
      'a template',
      '70 04 82 02 1980',
      [
        ['70', '82021980'],
        ['82', '1980'],
      ],
    ],
  ])('reads %s', (_, hex, expectedObjects) => {
    const objects = flattenTlv(parseTlv(parseHex(hex)));

    expect(objects.map(({ tag, value }) => [tag, formatHex(value)])).toEqual(expectedObjects);
  });

  it.each([
    ['an indefinite length', '70 80 0000'],
    ['a length of five bytes', '5A 85 0000000001 00'],
    ['a length of 4 GB', '5A 84 FFFFFFFF 00'],
    ['a child that overflows its template', '70 03 82 02 1980'],
  ])('rejects %s', (_, hex) => {
    expect(() => parseTlv(parseHex(hex))).toThrow(EmvError);
  });

  it('returns any encoded sequence of objects', () => {
    fc.assert(
      fc.property(fc.array(tlvObject, { maxLength: 3 }), objects => {
        expect(parseTlv(encodeObjects(objects))).toEqual(objects);
      }),
    );
  });

  it('rejects an object that is truncated at any offset', () => {
    fc.assert(
      fc.property(tlvObject, fc.oneof(fc.nat(5), fc.nat()), (object, offset) => {
        const bytes = encodeObjects([object]);
        const truncatedBytes = bytes.slice(0, 1 + (offset % (bytes.length - 1)));

        expect(() => parseTlv(truncatedBytes)).toThrow(EmvError);
      }),
    );
  });

  it('either rejects arbitrary bytes with EmvError or reads no more than them', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), bytes => {
        try {
          return encodeObjects(parseTlv(bytes)).length <= bytes.length;
        } catch (error) {
          return error instanceof EmvError;
        }
      }),
    );
  });

  it('keeps the value out of its error message', () => {
    expect(() => parseTlv(parseHex('5A 08 41111111111111'))).toThrow(
      /^expected 8 bytes at offset 2, but the length is 9$/,
    );
  });
});

describe('parseDol', () => {
  it('rejects a tag without a length', () => {
    expect(() => parseDol(parseHex('9F02 06 9F37'))).toThrow(EmvError);
  });
});
