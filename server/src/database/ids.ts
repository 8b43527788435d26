import { v7 as createUuidV7 } from 'uuid';

/** Returns a time-ordered UUID, so that rows with one timestamp sort in the order of creation. */
export function createId(): string {
  return createUuidV7();
}
