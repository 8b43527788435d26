import { defineConfig } from '@playwright/test';
import {
  API_URL,
  findChromiumPath,
  PORTS,
  PREVIEW_URL,
  RUN_OUTPUT_DIRECTORY,
} from './e2e/support/environment';
import { SCREENSHOT_PROJECTS } from './e2e/support/screenshots';

const reuseExistingServer = process.env.E2E_REUSE_SERVERS === '1';
// React reports its warnings only in a development build.
const previewMode = process.env.E2E_PREVIEW_MODE ?? 'development';
const viteOptions = `--config dev/vite.config.mts --outDir "${RUN_OUTPUT_DIRECTORY}/preview"`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${RUN_OUTPUT_DIRECTORY}/results`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    // A page that was loaded offline needs local-network-access to reach the API afterwards.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts' },
    ...SCREENSHOT_PROJECTS,
  ],
  webServer: [
    {
      name: 'server',
      command: 'node --import tsx dev/temporaryMain.ts',
      cwd: 'server',
      env: { PORT: String(PORTS.api), PROCESSOR_PORT: String(PORTS.simulator) },
      url: `${API_URL}/health`,
      reuseExistingServer,
      timeout: 180_000,
      // The default SIGKILL would leave the temporary database behind.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'preview',
      command: `vite build ${viteOptions} --mode ${previewMode} && vite preview ${viteOptions}`,
      env: {
        NODE_ENV: previewMode,
        PREVIEW_PORT: String(PORTS.preview),
        VITE_API_URL: API_URL,
      },
      url: PREVIEW_URL,
      reuseExistingServer,
      timeout: 180_000,
    },
  ],
});
