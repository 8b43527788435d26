/* eslint-disable no-bitwise -- The AFL and the cryptogram type are bit fields. */
import { parseUnsignedInteger } from './bytes';
import { EmvError } from './EmvError';
import { TAGS } from './tags';
import { parseTlvValues, type ValueByTag } from './tlv';

const AFL_ENTRY_LENGTH = 4;
/** Files above this one have a proprietary format. */
const MAX_EMV_SHORT_FILE_ID = 10;
const CRYPTOGRAM_TYPE_MASK = 0xc0;
const ARQC_TYPE = 0x80;
/** Book C-2: any of these bits asks the buyer to look at their phone. */
const SEE_PHONE_MASK = 0x00030f;

export interface RecordAddress {
  shortFileId: number;
  recordNumber: number;
}

/** Format 1 concatenates the values without tags; format 2 is a BER-TLV template. */
export function parseGpoResponse(data: Uint8Array): ValueByTag {
  const values = parseTlvValues(data);
  const format1 = values.get(TAGS.responseFormat1);
  if (!format1) {
    return values;
  }
  return new Map([
    [TAGS.applicationInterchangeProfile, format1.slice(0, 2)],
    [TAGS.applicationFileLocator, format1.slice(2)],
  ]);
}

export function parseGenerateAcResponse(data: Uint8Array): ValueByTag {
  const values = parseTlvValues(data);
  const format1 = values.get(TAGS.responseFormat1);
  if (!format1) {
    return values;
  }
  return new Map([
    [TAGS.cryptogramInformation, format1.slice(0, 1)],
    [TAGS.transactionCounter, format1.slice(1, 3)],
    [TAGS.cryptogram, format1.slice(3, 11)],
    [TAGS.issuerApplicationData, format1.slice(11)],
  ]);
}

/** Lists the records that the application file locator `afl` names. */
export function parseAfl(afl: Uint8Array): RecordAddress[] {
  const addresses: RecordAddress[] = [];
  for (let offset = 0; offset < afl.length; offset += AFL_ENTRY_LENGTH) {
    const entry = afl.slice(offset, offset + AFL_ENTRY_LENGTH);
    const [fileByte = 0, firstRecord = 0, lastRecord = 0] = entry;
    if (entry.length < AFL_ENTRY_LENGTH || firstRecord === 0 || lastRecord < firstRecord) {
      throw new EmvError('malformed_response', `the AFL entry at offset ${offset} is invalid`);
    }
    for (let recordNumber = firstRecord; recordNumber <= lastRecord; recordNumber += 1) {
      addresses.push({ shortFileId: fileByte >> 3, recordNumber });
    }
  }
  return addresses.filter(({ shortFileId }) => shortFileId <= MAX_EMV_SHORT_FILE_ID);
}

/** Book C-3: a Visa card may omit the CID and give the type in bits 6 and 5 of IAD byte 5. */
export function getCryptogramInformation(cardData: ValueByTag): Uint8Array {
  const verificationResults = cardData.get(TAGS.issuerApplicationData)?.[4] ?? 0;
  return (
    cardData.get(TAGS.cryptogramInformation) ??
    Uint8Array.of((verificationResults << 2) & CRYPTOGRAM_TYPE_MASK)
  );
}

/** Throws unless the card's cryptogram asks for an online authorization. */
export function assertOnlineCryptogram(cardData: ValueByTag): void {
  const type = parseUnsignedInteger(getCryptogramInformation(cardData)) & CRYPTOGRAM_TYPE_MASK;
  if (type === ARQC_TYPE) {
    return;
  }
  const interaction = cardData.get(TAGS.cardholderInteraction) ?? new Uint8Array();
  const isLocked = (parseUnsignedInteger(interaction) & SEE_PHONE_MASK) !== 0;
  throw new EmvError(
    isLocked ? 'wallet_locked' : 'contactless_refused',
    'the cryptogram is not an ARQC',
  );
}
