import type { Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { auditScreen } from './auditScreen';
import { findUntranslatedTexts } from './findUntranslatedTexts';
import { expect, test } from './fixtures';
import type { PreviewApp } from './PreviewApp';

const LARGE = { width: 430, height: 932 };
const SMALL = { width: 360, height: 640 };
const SHEET_SIZE = { width: 1630, height: 1310 };
const SETTLE_DELAY_MS = 350;
const AUDIT_TIMEOUT_MS = 5000;

const VARIANTS = [
  { language: 'en', theme: 'light', viewport: LARGE, textScale: 1, left: 10, top: 10 },
  { language: 'hi', theme: 'dark', viewport: LARGE, textScale: 1, left: 450, top: 10 },
  { language: 'hi', theme: 'light', viewport: SMALL, textScale: 1, left: 890, top: 10 },
  { language: 'hi', theme: 'light', viewport: SMALL, textScale: 1.3, left: 890, top: 660 },
  { language: 'en', theme: 'dark', viewport: SMALL, textScale: 1, left: 1260, top: 10 },
  { language: 'en', theme: 'dark', viewport: SMALL, textScale: 1.3, left: 1260, top: 660 },
] as const;

/** The browser has no system text size, so text is zoomed in its place. Icons do not scale on a phone either. */
async function scaleText(page: Page, textScale: number) {
  await page.evaluate((textScale) => {
    document.getElementById('textScale')?.remove();
    const scaledFonts = new Set<string>();
    for (const { style } of document.querySelectorAll<HTMLElement>('[style*=Inter_], [style*=NotoSans]')) {
      scaledFonts.add(`font-size: ${style.fontSize}`).add(`line-height: ${style.lineHeight}`);
    }
    const rules = [...scaledFonts].map((declaration) => {
      const scaled = declaration.replace(/[\d.]+/, (size) => String(Number(size) * textScale));
      return `:is([style*=Inter_], [style*=NotoSans])[style*="${declaration};"] { ${scaled} !important }`;
    });
    document.head.insertAdjacentHTML('beforeend', `<style id="textScale">${rules.join('')}</style>`);
  }, textScale);
}

async function captureVariants(app: PreviewApp, name: string) {
  const layers = [];
  for (const { language, theme, viewport, textScale, left, top } of VARIANTS) {
    await app.page.setViewportSize(viewport);
    await app.updateSettings({ language, theme });
    await scaleText(app.page, textScale);
    await app.page.waitForTimeout(SETTLE_DELAY_MS);
    layers.push({ input: await app.page.screenshot(), left, top });
  }
  mkdirSync('screenshots', { recursive: true });
  await sharp({ create: { ...SHEET_SIZE, channels: 3, background: '#CBD5E1' } })
    .composite(layers)
    .toFile(`screenshots/${name}.png`);
}

/**
 * Each scene brings the English app into one state. The `screenshots` project captures it in both languages, both
 * themes, two sizes and with text at 130%, as one picture. The `e2e` project checks its Hindi.
 * Both audit its touch targets.
 */
export function defineScenes(scenes: Record<string, (app: PreviewApp) => Promise<void>>) {
  for (const [name, setUpScene] of Object.entries(scenes)) {
    test(name, async ({ app, page }, { project }) => {
      await setUpScene(app);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await expect.poll(() => auditScreen(page), { timeout: AUDIT_TIMEOUT_MS }).toEqual([]);
      if (project.name === 'screenshots') return captureVariants(app, name);
      await app.updateSettings({ language: 'hi' });
      await expect.poll(() => findUntranslatedTexts(page), { timeout: AUDIT_TIMEOUT_MS }).toEqual([]);
    });
  }
}
