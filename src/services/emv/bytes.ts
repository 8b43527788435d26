/** `hex` has an even number of hexadecimal digits, and may contain whitespace. */
export function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/\S\S/g) ?? [], digits => parseInt(digits, 16));
}

export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase();
}

export function concatBytes(parts: ArrayLike<number>[]): Uint8Array {
  return Uint8Array.from(parts.flatMap(part => Array.from(part)));
}

/** Big-endian. */
export function parseUnsignedInteger(bytes: Uint8Array): number {
  return bytes.reduce((total, byte) => total * 0x100 + byte, 0);
}
