import type { ToolId } from '@/constants/toolIds';
import type { PreviewControls } from '@/dev/createPreviewControls';
import type { NamedBytes } from '@/test/support/toolInputs';
import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

declare const preview: PreviewControls;

/** Leaves room for records, unlike `setDiskFull`. */
export async function setLowFreeSpace(app: PreviewApp) {
  await app.page.evaluate(() => preview.services.fileStore.setFreeBytes(1_000_000));
}

/** Picks `files` from the device on an empty Tool screen, and waits until they are inspected. */
export async function pickInputs(app: PreviewApp, ...files: NamedBytes[]) {
  await app.press(/^Choose (a PDF|PDFs|an image|images)$/);
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Files')]);
  await fileChooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
  await expect(app.page.getByLabel(/^Remove /)).not.toHaveCount(0);
  await expect(app.page.getByLabel('Loading', { exact: true })).toHaveCount(0);
}

export async function openTool(app: PreviewApp, toolId: ToolId, ...files: NamedBytes[]) {
  await app.navigate('Tool', { toolId });
  await pickInputs(app, ...files);
}
