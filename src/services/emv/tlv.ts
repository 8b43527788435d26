/* eslint-disable no-bitwise -- BER-TLV headers are bit fields. */
import { concatBytes, formatHex, parseHex, parseUnsignedInteger } from './bytes';
import { EmvError } from './EmvError';

const CONSTRUCTED_BIT = 0x20;
const MULTI_BYTE_TAG_MASK = 0x1f;
const TAG_CONTINUATION_BIT = 0x80;
const LONG_LENGTH_BIT = 0x80;
const MAX_LENGTH_BYTE_COUNT = 4;
/** ISO 7816-4 allows these before, between and after data objects. */
const PADDING_BYTES = [0x00, 0xff];

export interface TlvObject {
  /** Upper-case hexadecimal. */
  tag: string;
  value: Uint8Array;
  /** Empty for a primitive object. */
  children: TlvObject[];
}

export type ValueByTag = ReadonlyMap<string, Uint8Array>;

export interface DolEntry {
  tag: string;
  length: number;
}

class TlvReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  hasRemainingBytes(): boolean {
    return this.offset < this.bytes.length;
  }

  readBytes(count: number): Uint8Array {
    const { bytes, offset } = this;
    if (offset + count > bytes.length) {
      const message = `expected ${count} bytes at offset ${offset}, but the length is ${bytes.length}`;
      throw new EmvError('malformed_response', message);
    }
    this.offset += count;
    return bytes.slice(offset, offset + count);
  }

  readByte(): number {
    return parseUnsignedInteger(this.readBytes(1));
  }

  readTag(firstByte: number): string {
    const tagBytes = [firstByte];
    let hasNextByte = (firstByte & MULTI_BYTE_TAG_MASK) === MULTI_BYTE_TAG_MASK;
    while (hasNextByte) {
      const byte = this.readByte();
      tagBytes.push(byte);
      hasNextByte = (byte & TAG_CONTINUATION_BIT) !== 0;
    }
    return formatHex(Uint8Array.from(tagBytes));
  }

  readLength(): number {
    const firstByte = this.readByte();
    if (firstByte < LONG_LENGTH_BIT) {
      return firstByte;
    }
    const byteCount = firstByte - LONG_LENGTH_BIT;
    if (byteCount === 0 || byteCount > MAX_LENGTH_BYTE_COUNT) {
      const message = `a length must have 1 to ${MAX_LENGTH_BYTE_COUNT} bytes, received ${byteCount}`;
      throw new EmvError('malformed_response', message);
    }
    return parseUnsignedInteger(this.readBytes(byteCount));
  }
}

/** Parses a sequence of BER-TLV objects. Throws `malformed_response` for truncated input. */
export function parseTlv(bytes: Uint8Array): TlvObject[] {
  const reader = new TlvReader(bytes);
  const objects: TlvObject[] = [];
  while (reader.hasRemainingBytes()) {
    const firstByte = reader.readByte();
    if (!PADDING_BYTES.includes(firstByte)) {
      const tag = reader.readTag(firstByte);
      const value = reader.readBytes(reader.readLength());
      objects.push({ tag, value, children: firstByte & CONSTRUCTED_BIT ? parseTlv(value) : [] });
    }
  }
  return objects;
}

/** Parses a data object list: the tags and lengths of the values that a card requests. */
export function parseDol(bytes: Uint8Array): DolEntry[] {
  const reader = new TlvReader(bytes);
  const entries: DolEntry[] = [];
  while (reader.hasRemainingBytes()) {
    entries.push({ tag: reader.readTag(reader.readByte()), length: reader.readByte() });
  }
  return entries;
}

/** Returns `objects` and their descendants, depth first. */
export function flattenTlv(objects: TlvObject[]): TlvObject[] {
  return objects.flatMap(object => [object, ...flattenTlv(object.children)]);
}

/** Returns the value of every object in `bytes`, at any depth. */
export function parseTlvValues(bytes: Uint8Array): ValueByTag {
  return new Map(flattenTlv(parseTlv(bytes)).map(({ tag, value }) => [tag, value]));
}

function encodeLength(length: number): number[] {
  if (length < LONG_LENGTH_BIT) {
    return [length];
  }
  return length <= 0xff ? [0x81, length] : [0x82, length >> 8, length & 0xff];
}

/** `value` has at most 65,535 bytes. */
export function encodeTlv(tag: string, value: Uint8Array): Uint8Array {
  return concatBytes([parseHex(tag), encodeLength(value.length), value]);
}
