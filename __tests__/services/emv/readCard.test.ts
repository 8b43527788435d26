import { formatHex, parseHex } from '../../../src/services/emv/bytes';
import { readCard } from '../../../src/services/emv/readCard';
import { parseTlv } from '../../../src/services/emv/tlv';
import { createScriptedCard } from './scriptedCard';

const VISA_EXCHANGES = [
  [
    '00A40400 0E 325041592E5359532E4444463031 00',
    '6F23 840E 325041592E5359532E4444463031 A511 BF0C0E 610C 4F07 A0000000031010 8701 01 9000',
  ],
  [
    '00A40400 07 A0000000031010 00',
    `6F2C 8407 A0000000031010 A521 5004 56495341 9F3818 9F6604 9F0206 9F0306 9F1A02 9505
     5F2A02 9A03 9C01 9F3704 9000`,
  ],
  [
    `80A80000 23 8321 20804000 000000100000 000000000000 0076 8000000000 0986 270108 00
     A1B2C3D4 00`,
    `774C 8202 2000 5713 4111111111111111D39122010000000000000F 5F2009 534F555A412F414E41
     5F3401 01 9F1007 06011203A00000 9F2608 1122334455667788 9F2701 80 9F3602 0042 9F6C02
     0000 9000`,
  ],
];

const MASTERCARD_EXCHANGES = [
  [
    '00A40400 0E 325041592E5359532E4444463031 00',
    '6F23 840E 325041592E5359532E4444463031 A511 BF0C0E 610C 4F07 A0000000041010 8701 01 9000',
  ],
  ['00A40400 07 A0000000041010 00', '6F17 8407 A0000000041010 A50C 500A 4D415354455243415244 9000'],
  ['80A80000 02 8300 00', '770A 8202 1980 9404 10010201 9000'],
  [
    '00B20114 00',
    `7033 5A08 5555555555554444 5F2403 391231 8C21 9F0206 9F0306 9F1A02 9505 5F2A02 9A03
     9C01 9F3704 9F3501 9F4502 9F4C08 9F3403 9000`,
  ],
  ['00B20214 00', '7015 5713 5555555555554444D39122010000000000000F 9000'],
  [
    `80AE8000 2B 000000100000 000000000000 0076 8000000000 0986 270108 00 A1B2C3D4 21 0000
     0000000000000000 3F0000 00`,
    '771F 9F2701 80 9F3602 0007 9F2608 8877665544332211 9F1008 0110A00001220000 9000',
  ],
];

const ELO_DEBIT_EXCHANGES = [
  [
    '00A40400 0E 325041592E5359532E4444463031 00',
    `6F31 840E 325041592E5359532E4444463031 A51F BF0C1C 610C 4F07 A0000004941010 8701 01
     610C 4F07 A0000004942010 8701 02 9000`,
  ],
  ['00A40400 07 A0000004942010 00', '6F16 8407 A0000004942010 A50B 5003 454C4F 9F3803 9F1A02 9000'],
  ['80A80000 04 8302 0076 00', '8006 1800 08010100 9000'],
  ['00B2010C 00', '7017 5A08 6362970000457013 8C0B 9F0206 5F2A02 9A03 9F3704 9000'],
  [
    '80AE8000 0F 000000100000 0986 270108 A1B2C3D4 00',
    '800F 80 0086 0102030405060708 0205A000 9000',
  ],
];

/** Resolves to the authorization data as hexadecimal values by tag. */
async function readValues(exchanges, cardFunding = 'credit') {
  const emvData = await readCard(createScriptedCard(exchanges), {
    amountCents: 100_000,
    cardFunding,
    date: '2027-01-08',
    unpredictableNumber: 'A1B2C3D4',
  });
  return Object.fromEntries(
    parseTlv(parseHex(emvData)).map(({ tag, value }) => [tag, formatHex(value)]),
  );
}

/** Ends the script at `index`, whose command is answered with `response`. */
function replaceResponse(exchanges, index, response) {
  return [...exchanges.slice(0, index), [exchanges[index][0], response]];
}

describe('a Visa card', () => {
  it('yields the cryptogram of its GPO response and every input to it, without the name', async () => {
    expect(await readValues(VISA_EXCHANGES)).toEqual({
      '57': '4111111111111111D39122010000000000000F',
      '5F2A': '0986',
      '5F34': '01',
      '5F36': '02',
      '82': '2000',
      '84': 'A0000000031010',
      '95': '8000000000',
      '9A': '270108',
      '9C': '00',
      '9F02': '000000100000',
      '9F03': '000000000000',
      '9F10': '06011203A00000',
      '9F1A': '0076',
      '9F26': '1122334455667788',
      '9F27': '80',
      '9F33': '000800',
      '9F34': '3F0000',
      '9F35': '21',
      '9F36': '0042',
      '9F37': 'A1B2C3D4',
      '9F66': '20804000',
      '9F6C': '0000',
    });
  });

  it('may give the cryptogram type in its issuer application data only', async () => {
    const response = `7728 8202 2000 5A08 4111111111111111 9F1007 06011203A00000 9F2608 1122334455667788
     9F3602 0042 9000`;

    expect(await readValues(replaceResponse(VISA_EXCHANGES, 2, response))).toMatchObject({
      '9F27': '80',
    });
  });

  it.each([
    ['6984', 'contactless_refused'],
    ['6985', 'contactless_refused'],
    ['6986', 'wallet_locked'],
    ['7720 8202 9000', 'malformed_response'],
  ])('that answers GPO with %s fails as %s', async (response, code) => {
    await expect(readValues(replaceResponse(VISA_EXCHANGES, 2, response))).rejects.toMatchObject({
      code,
    });
  });
});

describe('a Mastercard', () => {
  it('yields its records and the cryptogram of GENERATE AC', async () => {
    expect(await readValues(MASTERCARD_EXCHANGES)).toMatchObject({
      '57': '5555555555554444D39122010000000000000F',
      '5A': '5555555555554444',
      '5F24': '391231',
      '82': '1980',
      '9F10': '0110A00001220000',
      '9F26': '8877665544332211',
      '9F36': '0007',
    });
  });

  it('in a wallet is asked to verify its owner, and the issuer is told so', async () => {
    const [generateAcCommand, generateAcResponse] = MASTERCARD_EXCHANGES[5];
    const exchanges = [
      ...replaceResponse(MASTERCARD_EXCHANGES, 2, '770A 8202 1B80 9404 10010201 9000'),
      ...MASTERCARD_EXCHANGES.slice(3, 5),
      [generateAcCommand.replace('3F0000', '010002'), generateAcResponse],
    ];

    expect(await readValues(exchanges)).toMatchObject({ '9F34': '010002' });
  });

  it.each([
    ['declines offline', 5, '800B 00 0007 8877665544332211 9000', 'contactless_refused'],
    ['approves offline', 5, '800B 40 0007 8877665544332211 9000', 'contactless_refused'],
    ['is in a locked wallet', 5, '770A 9F2701 00 DF4B03 000100 9000', 'wallet_locked'],
    ['omits the cryptogram', 5, '7709 9F2701 80 9F3602 0007 9000', 'malformed_response'],
    ['has no CDOL1', 2, '8002 0000 9000', 'unsupported_card'],
    ['has a truncated AFL', 2, '8005 1980 100102 9000', 'malformed_response'],
    ['has an AFL that starts at record 0', 2, '8006 1980 10000100 9000', 'malformed_response'],
  ])('that %s is not sent for authorization', async (_, index, response, code) => {
    const exchanges = replaceResponse(MASTERCARD_EXCHANGES, index, response);

    await expect(readValues(exchanges)).rejects.toMatchObject({ code });
  });
});

it('reads the debit application of an Elo card that answers in format 1', async () => {
  expect(await readValues(ELO_DEBIT_EXCHANGES, 'debit')).toMatchObject({
    '5A': '6362970000457013',
    '82': '1800',
    '84': 'A0000004942010',
    '9F10': '0205A000',
    '9F26': '0102030405060708',
    '9F27': '80',
    '9F36': '0086',
  });
});

it.each([
  ['is blocked', [[VISA_EXCHANGES[1][0], '6283']]],
  ['refuses the transaction', [VISA_EXCHANGES[1], [VISA_EXCHANGES[2][0], '6985']]],
])('uses the next application when the first %s', async (_, visaExchanges) => {
  const directory = `6F31 840E 325041592E5359532E4444463031 A51F BF0C1C 610C 4F07 A0000000031010 8701 01
     610C 4F07 A0000000041010 8701 02 9000`;
  const exchanges = [
    ...replaceResponse(VISA_EXCHANGES, 0, directory),
    ...visaExchanges,
    ...MASTERCARD_EXCHANGES.slice(1),
  ];

  expect(await readValues(exchanges)).toMatchObject({ '84': 'A0000000041010' });
});

it('reports a card without a PPSE as unsupported', async () => {
  await expect(readValues(replaceResponse(VISA_EXCHANGES, 0, '6A82'))).rejects.toMatchObject({
    code: 'unsupported_card',
  });
});
