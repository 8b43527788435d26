import { buildGpoCommand, sendCommand } from '../../../src/services/emv/apdu';
import { parseHex } from '../../../src/services/emv/bytes';
import { createScriptedCard } from './scriptedCard';

const READ_RECORD = parseHex('00B2010C00');

it('joins the parts of a response that status 61xx announces', async () => {
  const card = createScriptedCard([
    ['00B2010C00', '01 6102'],
    ['00C0000002', '0203 6101'],
    ['00C0000001', '04 9000'],
  ]);

  expect(await sendCommand(card, READ_RECORD)).toEqual({
    data: Uint8Array.of(1, 2, 3, 4),
    status: '9000',
  });
});

it('repeats a command with the length that status 6Cxx gives', async () => {
  const card = createScriptedCard([
    ['00B2010C00', '6C02'],
    ['00B2010C02', '0102 9000'],
  ]);

  expect(await sendCommand(card, READ_RECORD)).toEqual({
    data: Uint8Array.of(1, 2),
    status: '9000',
  });
});

it.each(['6101', '6C01', '90', ''])('rejects a card that always answers "%s"', async response => {
  await expect(sendCommand(async () => parseHex(response), READ_RECORD)).rejects.toMatchObject({
    code: 'malformed_response',
  });
});

it('refuses data that does not fit in one command', () => {
  expect(() => buildGpoCommand(new Uint8Array(253))).toThrow('at most 255 bytes, received 256');
});
