import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const port = Number(process.env.PREVIEW_PORT ?? 8090);

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`none of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 20_000,
    viewport: { width: 430, height: 932 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `sirv dist/preview --host 127.0.0.1 --port ${port} --quiet`, port },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: ['*.spec.ts', '*.scenes.ts'] },
    { name: 'screenTimes', testDir: 'e2e', testMatch: 'screenTimes.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.scenes.ts' },
  ],
});
