import { concatBytes, formatHex } from './bytes';
import { EmvError } from './EmvError';
import { getCryptogramInformation } from './responses';
import { TAGS } from './tags';
import { encodeTlv, type ValueByTag } from './tlv';

/** What the issuer needs from the card. The holder's name and the certificates are not sent. */
const FORWARDED_CARD_TAGS: string[] = [
  TAGS.applicationExpiry,
  TAGS.applicationInterchangeProfile,
  TAGS.cardTransactionQualifiers,
  TAGS.cryptogram,
  TAGS.dedicatedFileName,
  TAGS.formFactor,
  TAGS.issuerApplicationData,
  TAGS.pan,
  TAGS.panSequenceNumber,
  TAGS.track2,
  TAGS.transactionCounter,
];

const REQUIRED_LENGTH_BY_TAG = {
  [TAGS.applicationInterchangeProfile]: 2,
  [TAGS.cryptogram]: 8,
  [TAGS.transactionCounter]: 2,
};

function assertRequiredValues(cardData: ValueByTag): void {
  if (!cardData.get(TAGS.track2)?.length && !cardData.get(TAGS.pan)?.length) {
    throw new EmvError('malformed_response', `tags ${TAGS.track2} and ${TAGS.pan} are missing`);
  }
  for (const [tag, length] of Object.entries(REQUIRED_LENGTH_BY_TAG)) {
    if (cardData.get(tag)?.length !== length) {
      throw new EmvError('malformed_response', `tag ${tag} must have ${length} bytes`);
    }
  }
}

/** Returns the cryptogram and every input to it, as hexadecimal BER-TLV. */
export function encodeAuthorizationData(cardData: ValueByTag, terminalData: ValueByTag): string {
  assertRequiredValues(cardData);
  const cardEntries = [...cardData].filter(
    ([tag, value]) => FORWARDED_CARD_TAGS.includes(tag) && value.length > 0,
  );
  return formatHex(
    concatBytes([
      ...cardEntries.map(([tag, value]) => encodeTlv(tag, value)),
      encodeTlv(TAGS.cryptogramInformation, getCryptogramInformation(cardData)),
      ...[...terminalData].map(([tag, value]) => encodeTlv(tag, value)),
    ]),
  );
}
