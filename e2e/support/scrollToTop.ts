import type { PreviewApp } from './PreviewApp';

/** Scrolls `text` as near to the top as the content allows, so that small viewports show it too. */
export async function scrollToTop(app: PreviewApp, text: string) {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
