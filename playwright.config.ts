import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';
import {
  getApiCommand,
  getWorkerCommand,
  PREPARE_DATABASE_COMMAND,
} from './scripts/server-commands';
import {TIME_ZONE} from './test/support/timeZone';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome || true',
      {encoding: 'utf8'},
    ).trim();
  if (!executablePath) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

/** Returns the URL of a separate database on the server that DATABASE_URL names. */
function getTestDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@127.0.0.1:5432',
  );
  url.pathname = `dawnleaf_e2e_${API_PORT}`;
  return url.href;
}

const serverOptions = {
  env: {
    API_PORT: String(API_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
    DATABASE_URL: getTestDatabaseUrl(),
    REDIS_KEY_PREFIX: `dawnleaf-e2e-${API_PORT}:`,
  },
  timeout: 300_000,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    launchOptions: {executablePath: findChromium()},
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: TIME_ZONE,
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 900_000},
    {
      name: 'captures',
      testMatch: '*.capture.ts',
      timeout: 600_000,
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: `${PREPARE_DATABASE_COMMAND} --reset && ${getApiCommand(
        API_PORT,
      )} --log-level warning`,
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      name: 'worker',
      command: `mkdir -p build && ${getWorkerCommand(
        API_PORT,
      )} 2> build/worker-${API_PORT}.log`,
    },
    {
      ...serverOptions,
      name: 'preview',
      command:
        'vite build dev/preview --logLevel error && vite preview dev/preview --logLevel silent',
      url: PREVIEW_URL,
    },
  ],
});
