import { parseHex } from '../../src/services/emv/bytes';
import { createEmvCard } from './emvCard';
import type { FakeNfcCard } from './nfc';

const GPO_INSTRUCTION = 0xa8;

/** The processor simulator approves or declines by `pan`. */
function createVisaCard(pan = '4111111111111111'): FakeNfcCard {
  return createEmvCard([{ id: 'A0000000031010', pan, cryptogramCommand: 'gpo' }]);
}

function createCombinedCard(creditId: string, debitId: string, pan: string): FakeNfcCard {
  return createEmvCard(
    [creditId, debitId].map(id => ({ id, pan, cryptogramCommand: 'generateAc' })),
  );
}

function replaceGpoResponse(card: FakeNfcCard, response: Uint8Array | null): FakeNfcCard {
  return command => (command[1] === GPO_INSTRUCTION ? response : card(command));
}

/** Factories of the cards that can be held to the fake phone, by their label in the preview. */
export const FAKE_CARDS = {
  'Visa credit': () => createVisaCard(),
  Mastercard: () => createCombinedCard('A0000000041010', 'A0000000043060', '5555555555554444'),
  Elo: () => createCombinedCard('A0000004941010', 'A0000004942010', '6362970000457013'),
  'Declined card': () => createVisaCard('4000000000009995'),
  'Removed too soon': () => replaceGpoResponse(createVisaCard(), null),
  'Transit pass': () => () => parseHex('6A82'),
  'Locked wallet': () => replaceGpoResponse(createVisaCard(), parseHex('6986')),
  'Chip only': () => replaceGpoResponse(createVisaCard(), parseHex('6984')),
  'Damaged card': () => replaceGpoResponse(createVisaCard(), parseHex('7720 8202 9000')),
} satisfies Record<string, () => FakeNfcCard>;

export type FakeCardName = keyof typeof FAKE_CARDS;
