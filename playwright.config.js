const { execFileSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const APP_PORT = process.env.APP_PORT ?? '8081';
const BASE_URL = `http://localhost:${APP_PORT}`;

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
}

module.exports = defineConfig({
  testDir: 'e2e',
  // The first page load waits for Metro to build the bundle, which takes over two minutes on two busy cores.
  timeout: 360_000,
  expect: { timeout: 15_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.js' },
    { name: 'accessibility', testMatch: 'accessibility.spec.js' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.spec.js',
      use: { deviceScaleFactor: Number(process.env.SCALE ?? 1) },
    },
  ],
  webServer: {
    command: `npm run dev:app -- --port ${APP_PORT}`,
    url: `${BASE_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
