import type { Page } from '@playwright/test';
import type { RootStackParamList } from '@/constants/routes';
import type { PreviewControls } from '@/dev/createPreviewControls';
import type { Settings } from '@/features/settings/settings';

declare const preview: PreviewControls;

/** Monday, in the browser's time zone. */
const START_TIME = '2027-01-11T10:40:00';
const SAFE_AREA_INSETS = { top: 32, bottom: 20 };

/** Drives the browser preview. */
export class PreviewApp {
  isErrorExpected = false;

  constructor(readonly page: Page) {}

  async launch({ hasSampleData = false, onboarded = true, time = START_TIME, path = '/' } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.addInitScript((time) => {
      const key = 'preview.clockOffsetMs';
      sessionStorage.setItem(key, sessionStorage.getItem(key) ?? String(Date.parse(time) - Date.now()));
    }, time);
    await this.page.goto(path);
    await this.waitForLaunch();
    if (hasSampleData) await this.page.evaluate(() => preview.loadSampleData());
    await this.updateSettings({ onboarded });
    if (onboarded) await this.page.getByRole('tablist').waitFor();
  }

  async restart() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async updateSettings(changes: Partial<Settings>) {
    await this.page.evaluate((changes) => preview.updateSettings(changes), changes);
  }

  async navigate<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]) {
    await this.page.evaluate(({ name, params }) => preview.navigate(name, params), { name, params });
  }

  async advanceMinutes(durationMin: number) {
    await this.page.evaluate(
      (durationMin) => preview.services.clock.advanceTime(durationMin * 60_000),
      durationMin,
    );
  }

  async setDiskFull(isFull: boolean) {
    await this.page.evaluate((isFull) => preview.services.setDiskFull(isFull), isFull);
  }

  /** Presses the control whose accessibility label is `name`. */
  async press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async openTab(name: string) {
    await this.press(name, 'tab');
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /** Presses the field or button `name` and confirms `value`, which is YYYY-MM-DD or HH:mm. */
  async pickDateTime(name: string | RegExp, value: string) {
    await this.press(name);
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.press('Done');
  }

  /** Finds text on the current screen, leaving out the screens behind it. */
  getText(text: string | RegExp) {
    const onCurrentScreen = this.page.locator(':not([aria-hidden=true] *)');
    return this.page.getByText(text, { exact: true }).and(onCurrentScreen).filter({ visible: true });
  }

  private async waitForLaunch() {
    await this.page.waitForFunction(() => 'preview' in globalThis, null, { timeout: 60_000 });
  }
}
