import { test as baseTest, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

/** Provides `app`, and fails a test during which the page throws. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  async app({ page }, provideFixture) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provideFixture(new PreviewApp(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
