import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it needs the least CPU.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

// Ports and outputs derive from this, so runs with different values do not collide.
const basePort = Number(process.env.E2E_BASE_PORT ?? 3100);

export const PORTS = { api: basePort, simulator: basePort + 1, preview: basePort + 2 };
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const SIMULATOR_URL = `http://127.0.0.1:${PORTS.simulator}`;
export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const RUN_OUTPUT_DIRECTORY = path.resolve(__dirname, `../../output/e2e-${basePort}`);
export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');

export function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath = CHROMIUM_COMMANDS.flatMap(command =>
    directories.map(directory => path.join(directory, command)),
  ).find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}
