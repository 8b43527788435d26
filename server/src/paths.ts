import { fileURLToPath } from 'node:url';

/** Resolves a path in the server's directory. This file and the built bundles have the same depth. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
