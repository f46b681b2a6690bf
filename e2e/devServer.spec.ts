import { spawn } from 'node:child_process';
import { expect, test } from './support/fixtures';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090) + 100;
const ORIGIN = `http://localhost:${PORT}`;
const BUNDLE_TIMEOUT_MS = 600_000;

test.describe.configure({ mode: 'serial', timeout: BUNDLE_TIMEOUT_MS });
let stopServer = () => {};

test.beforeAll(async ({ request }) => {
  const env = { ...process.env, CI: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' };
  const isWindows = process.platform === 'win32';
  const { pid } = spawn(`npm run dev -- --port ${PORT}`, {
    env,
    shell: true,
    detached: !isWindows,
    stdio: 'ignore',
  });
  // npm does not pass a signal on to the server, so the whole process tree is stopped.
  stopServer = () =>
    void (isWindows ? spawn('taskkill', ['/pid', `${pid}`, '/t', '/f']) : process.kill(-pid!));
  await expect(() => request.get(`${ORIGIN}/status`)).toPass({ timeout: 90_000 });
});

test.afterAll(() => stopServer());

test('serves the preview, without the phone entry', async ({ app: { page } }) => {
  await page.goto(ORIGIN, { timeout: BUNDLE_TIMEOUT_MS });
  await expect(page.getByText('Choose your language')).toBeVisible();
  await expect(page.locator('script[src*="index.ts"]')).toHaveCount(0);
});

test('serves the phone bundle that its manifest names', async ({ request }) => {
  const manifest = await request.get(ORIGIN, {
    headers: { 'expo-platform': 'android', accept: 'application/json' },
  });
  const bundle = await request.get((await manifest.json()).launchAsset.url, { timeout: BUNDLE_TIMEOUT_MS });
  expect((await bundle.body()).includes('createDeviceServices')).toBe(true);
});
