import { removeInvisibleCharacters } from '../../../domain/pastedText';

/** Values by two-digit field ID, in the order of the payload. */
export type EmvFields = Map<string, string>;

export type EmvQrCodeError = 'unknown_format' | 'incomplete' | 'wrong_checksum' | 'malformed';

export type EmvQrCodeResult =
  { valid: true; fields: EmvFields } | { valid: false; reason: EmvQrCodeError };

/** A payload has at most 512 characters; the rest is room for a message around it. */
const MAX_TEXT_LENGTH = 2_000;
const PAYLOAD_START = /\b000201/;
/** From the format indicator (field 00) through the checksum (field 63). */
const PAYLOAD = /\b000201.*6304[\da-f]{4}\b/i;
const FIELD_HEADER_LENGTH = 4;
const CHECKSUM_LENGTH = 4;

/** Finds an EMV merchant-presented QR payload in pasted `text`, and verifies its checksum. */
export function parseEmvQrCode(text: string): EmvQrCodeResult {
  const variants = text.length <= MAX_TEXT_LENGTH ? getWhitespaceVariants(text) : [];
  if (!variants.some(variant => PAYLOAD_START.test(variant))) {
    return { valid: false, reason: 'unknown_format' };
  }
  const candidates = variants.flatMap(variant => PAYLOAD.exec(variant)?.[0] ?? []);
  if (candidates.length === 0) {
    return { valid: false, reason: 'incomplete' };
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
 * variant is the original.
 */
function getWhitespaceVariants(text: string): string[] {
  const visibleText = removeInvisibleCharacters(text);
  const lines = visibleText.split(/[\r\n]+/).map(line => line.replace(/\s/g, ' '));
  return [text, lines.join(''), lines.join(' '), lines.map(line => line.trim()).join('')];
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
