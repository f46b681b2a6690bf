import { test as baseTest, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

/** Provides `app`, and fails a test during which the page throws or logs an error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  async app({ page }, provideFixture) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // React logs an error that the error boundary catches.
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && /Error/.test(message.text()) && pageErrors.push(message.text()),
    );
    const app = new PreviewApp(page);
    await provideFixture(app);
    if (!app.isErrorExpected) expect(pageErrors).toEqual([]);
  },
});

export { expect };
