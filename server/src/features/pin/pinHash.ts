import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** A PIN has only a million values, so its hash depends on a secret outside the database. */
export interface PinKeys {
  /** The version that new hashes use. The others verify existing hashes. */
  currentVersion: string;
  secretByVersion: Record<string, string>;
}

function computePinHash(pinKeys: PinKeys, version: string, salt: string, pin: string): string {
  const secret = pinKeys.secretByVersion[version];
  if (secret === undefined) {
    throw new RangeError(`PIN key version "${version}" is not configured`);
  }
  return `${version}:${salt}:${createHmac('sha256', secret).update(`${salt}:${pin}`).digest('hex')}`;
}

export function hashPin(pinKeys: PinKeys, pin: string): string {
  return computePinHash(pinKeys, pinKeys.currentVersion, randomBytes(16).toString('hex'), pin);
}

export function matchesPinHash(pinKeys: PinKeys, pinHash: string, pin: string): boolean {
  const [version = '', salt = ''] = pinHash.split(':');
  const candidateHash = computePinHash(pinKeys, version, salt, pin);
  return timingSafeEqual(Buffer.from(candidateHash), Buffer.from(pinHash));
}
