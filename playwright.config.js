const { defineConfig } = require('@playwright/test');
const which = require('which');

const { DEV_SERVER_COMMAND, DEV_SERVER_ENV } = require('./dev/scripts/devServer');

const port = Number(process.env.E2E_PORT ?? 8100);
const baseURL = `http://127.0.0.1:${port}`;
const serverCommand = `${DEV_SERVER_COMMAND} --database-suffix _e2e`;

module.exports = defineConfig({
  outputDir: '.cache/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.js',
      timeout: 300_000,
    },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.benchmark.js', timeout: 900_000 },
  ],
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    // Chromium treats a page that is served from disk as public, and would block its socket.
    permissions: ['local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  // The API serves the exported preview, so both share one origin.
  webServer: {
    command: [
      'npm run export:preview',
      `${serverCommand} migrate --reset`,
      `${serverCommand} api --port ${port} --log-level warning --preview-directory dev/dist`,
    ].join(' && '),
    env: DEV_SERVER_ENV,
    url: `${baseURL}/health`,
    timeout: 600_000,
  },
});
