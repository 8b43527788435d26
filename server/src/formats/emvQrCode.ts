import { removeInvisibleCharacters } from '../../../domain/pastedText';

/** Values by two-digit field ID, in the order of the payload. */
export type EmvFields = Map<string, string>;

export type EmvQrCodeError = 'unknown_format' | 'incomplete' | 'wrong_checksum' | 'malformed';

type EmvQrCodeResult =
  { valid: true; fields: EmvFields } | { valid: false; reason: EmvQrCodeError };

/** A payload has at most 512 characters; the rest is room for a message around it. */
const MAX_TEXT_LENGTH = 2_000;
const PAYLOAD_START = /\b000201/;
const FORMAT_INDICATOR_FIELD = '000201';
const CHECKSUM_HEADER = /6304(?=[\da-f]{4})/gi;
const FIELD_HEADER_LENGTH = 4;
const CHECKSUM_LENGTH = 4;

/** Finds an EMV merchant-presented QR payload in pasted `text`, and verifies its checksum. */
export function parseEmvQrCode(text: string): EmvQrCodeResult {
  const variants = text.length <= MAX_TEXT_LENGTH ? getWhitespaceVariants(text) : [];
  const candidates = variants.flatMap(listPayloadCandidates);
  if (candidates.length === 0) {
    const hasStart = variants.some(variant => PAYLOAD_START.test(variant));
    return { valid: false, reason: hasStart ? 'incomplete' : 'unknown_format' };
  }
  const payload = candidates.find(hasValidChecksum);
  if (!payload) {
    return { valid: false, reason: 'wrong_checksum' };
  }
  const fields = parseEmvFields(payload);
  return fields ? { valid: true, fields } : { valid: false, reason: 'malformed' };
}

/**
 * Parses a sequence of ID, length and value, where a length counts characters and not bytes.
 * Returns null for a truncated field or a repeated ID.
 */
export function parseEmvFields(text: string): EmvFields | null {
  const characters = [...text];
  const fields: EmvFields = new Map();
  while (characters.length > 0) {
    const header = characters.splice(0, FIELD_HEADER_LENGTH).join('');
    const id = header.slice(0, 2);
    const valueLength = Number(header.slice(2));
    if (!/^\d{4}$/.test(header) || valueLength > characters.length || fields.has(id)) {
      return null;
    }
    fields.set(id, characters.splice(0, valueLength).join(''));
  }
  return fields;
}

/**
 * Spaces are part of a payload, and copying changes them: a space becomes a non-breaking one, and
 * line wrapping either inserts a break or replaces a space with one. The checksum tells which
 * variant is the original. Each line is also a variant, for a payload inside a message.
 */
function getWhitespaceVariants(text: string): string[] {
  const visibleText = removeInvisibleCharacters(text);
  const lines = visibleText.split(/[\r\n]+/).map(line => line.replace(/\s/g, ' '));
  return [text, lines.join(''), lines.join(' '), lines.map(line => line.trim()).join(''), ...lines];
}

/** A field's value or the text after the payload can also look like the checksum field. */
function listPayloadCandidates(text: string): string[] {
  const startIndex = text.indexOf(FORMAT_INDICATOR_FIELD);
  const remainingText = startIndex === -1 ? '' : text.slice(startIndex);
  return [...remainingText.matchAll(CHECKSUM_HEADER)].map(({ index }) =>
    remainingText.slice(0, index + FIELD_HEADER_LENGTH + CHECKSUM_LENGTH),
  );
}

function hasValidChecksum(payload: string): boolean {
  const checksum = Number.parseInt(payload.slice(-CHECKSUM_LENGTH), 16);
  return checksum === calculateCrc16(Buffer.from(payload.slice(0, -CHECKSUM_LENGTH), 'utf8'));
}

/** CRC-16/CCITT-FALSE: polynomial 0x1021, initial value 0xFFFF. */
function calculateCrc16(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc;
}
