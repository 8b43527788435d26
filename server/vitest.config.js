import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    isolate: false,
    setupFiles: ['tests/support/resetModules.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Business dates must not depend on the zone of the process.
    env: { TZ: 'Asia/Tokyo' },
  },
});
