import { expect } from '@playwright/test';
import type { PreviewControls } from '@/dev/createPreviewControls';
import type { PreviewApp } from './PreviewApp';

declare const preview: PreviewControls;

export function getFileRow(app: PreviewApp, name: string) {
  return app.page.locator(`[aria-label^="${name}, "]:not([aria-hidden=true] *)`);
}

export function getPageCell(app: PreviewApp, pageNumber: number) {
  return app.page.getByRole('checkbox', { name: `Page ${pageNumber}`, exact: true });
}

export async function openSampleLibrary(app: PreviewApp) {
  await app.launch({ hasSampleData: true });
  await app.openTab('Library');
}

export async function openSampleFile(app: PreviewApp, name: string) {
  await openSampleLibrary(app);
  await getFileRow(app, name).click();
}

export async function openSampleMenu(app: PreviewApp, name: string) {
  await openSampleLibrary(app);
  await app.press(`More options for ${name}`);
}

/** Selects the sample files in the Library and opens them in the tool whose tile is `toolName`. */
export async function openSamplesInTool(app: PreviewApp, names: string[], toolName: RegExp) {
  await openSampleLibrary(app);
  await app.press('Select files');
  for (const name of names) await getFileRow(app, name).click();
  await app.press('Use tool');
  await app.press(toolName);
}

/** Holds the page until its drag starts and moves it to `target`, without releasing it. */
export async function holdAndMovePage(app: PreviewApp, pageNumber: number, target: { x: number; y: number }) {
  await getPageCell(app, pageNumber).hover();
  await app.page.mouse.down();
  await expect(app.page.getByTestId('draggedPage')).toBeVisible();
  await app.page.mouse.move(target.x, target.y, { steps: 8 });
}

export async function getPageCellCenter(app: PreviewApp, pageNumber: number) {
  const box = (await getPageCell(app, pageNumber).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function deleteStoredFiles(app: PreviewApp) {
  await app.page.evaluate(() => preview.services.fileStore.deletePath('library'));
}
