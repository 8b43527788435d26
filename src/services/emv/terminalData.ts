/* eslint-disable no-bitwise -- The application interchange profile is a bit field. */
import type { IsoDate } from '../../../domain/isoDate';
import type { CardFunding } from '../../../domain/saleMethods';
import { concatBytes, parseHex } from './bytes';
import { TAGS } from './tags';
import { parseDol, type DolEntry, type ValueByTag } from './tlv';

export interface EmvTransaction {
  amountCents: number;
  cardFunding: CardFunding;
  date: IsoDate;
  /** Four random bytes in hexadecimal, new for each read. */
  unpredictableNumber: string;
}

const TERMINAL_CONFIGURATION = {
  [TAGS.cashbackAmount]: '000000000000',
  // Brazil in ISO 3166, and BRL in ISO 4217.
  [TAGS.countryCode]: '0076',
  [TAGS.currencyCode]: '0986',
  [TAGS.currencyExponent]: '02',
  // Purchase.
  [TAGS.transactionType]: '00',
  // Attended, online only, operated by a merchant.
  [TAGS.terminalType]: '21',
  // No PIN, signature or offline data authentication.
  [TAGS.terminalCapabilities]: '000800',
  // No cardholder verification performed.
  [TAGS.cvmResults]: '3F0000',
  // Offline data authentication was not performed.
  [TAGS.terminalVerificationResults]: '8000000000',
  // EMV mode, online cryptogram required, verification on the buyer's device supported.
  [TAGS.terminalTransactionQualifiers]: '20804000',
};

/** In byte 1 of the application interchange profile. */
const ON_DEVICE_VERIFICATION_BIT = 0x02;
const ON_DEVICE_CVM_RESULTS = '010002';

/** Binary-coded decimals. */
const NUMERIC_TAGS: string[] = [
  TAGS.amount,
  TAGS.cashbackAmount,
  TAGS.countryCode,
  TAGS.currencyCode,
  TAGS.currencyExponent,
  TAGS.terminalType,
  TAGS.transactionDate,
  TAGS.transactionType,
];

export function buildTerminalData(transaction: EmvTransaction): ValueByTag {
  const hexByTag = {
    ...TERMINAL_CONFIGURATION,
    [TAGS.amount]: String(transaction.amountCents).padStart(12, '0'),
    [TAGS.transactionDate]: transaction.date.replace(/-/g, '').slice(2),
    [TAGS.unpredictableNumber]: transaction.unpredictableNumber,
  };
  return new Map(Object.entries(hexByTag).map(([tag, hex]) => [tag, parseHex(hex)]));
}

/** Book C-2: the CVM results of GENERATE AC ask a phone or watch to verify its owner. */
export function selectCvm(terminalData: ValueByTag, gpoData: ValueByTag): ValueByTag {
  const profileByte = gpoData.get(TAGS.applicationInterchangeProfile)?.[0] ?? 0;
  if (gpoData.has(TAGS.cryptogram) || (profileByte & ON_DEVICE_VERIFICATION_BIT) === 0) {
    return terminalData;
  }
  return new Map([...terminalData, [TAGS.cvmResults, parseHex(ON_DEVICE_CVM_RESULTS)]]);
}

/** EMV Book 3, 5.4: a number is padded or truncated on the left, any other value on the right. */
function resizeValue(value: Uint8Array, { tag, length }: DolEntry): Uint8Array {
  const padding = new Uint8Array(length);
  return NUMERIC_TAGS.includes(tag)
    ? concatBytes([padding, value]).slice(value.length)
    : concatBytes([value, padding]).slice(0, length);
}

/** Concatenates the values that `dol` requests, with zeros for a tag that the terminal lacks. */
export function fillDol(dol: Uint8Array, terminalData: ValueByTag): Uint8Array {
  return concatBytes(
    parseDol(dol).map(entry => resizeValue(terminalData.get(entry.tag) ?? new Uint8Array(), entry)),
  );
}
