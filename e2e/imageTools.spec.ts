import type { Sharp } from 'sharp';
import type { ToolId } from '@/constants/toolIds';
import type { PreviewControls } from '@/dev/createPreviewControls';
import {
  createPhoto,
  createQuadrantImage,
  createTransparentImage,
  describeImage,
  readQuadrantColors,
} from '@/test/support/imageFixtures';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { openTool } from './support/toolActions';

declare const preview: PreviewControls;

async function launchTool(app: PreviewApp, toolId: ToolId, image: Sharp) {
  await app.launch();
  await openTool(app, toolId, { name: 'picture', bytes: await image.toBuffer() });
}

/** Runs the tool and returns the contents of the Library. */
async function runTool(app: PreviewApp): Promise<Buffer[]> {
  await app.press('Run');
  await app.getText('Save to Library').waitFor();
  const contents = await app.page.evaluate(() => {
    const { fileStore } = preview.services;
    return fileStore.listNames('library').map((name) => {
      const reader = fileStore.openReader(`library/${name}`);
      return [...reader.readBytes(0, reader.sizeBytes)];
    });
  });
  return contents.map((bytes) => Buffer.from(bytes));
}

async function dragBy(app: PreviewApp, testId: string, distanceX: number, distanceY: number) {
  const { x, y, width, height } = (await app.page.getByTestId(testId).boundingBox())!;
  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 20 });
  await app.page.mouse.up();
}

test('converts two of three images to WEBP and shows an error for the corrupt one', async ({ app }) => {
  const bytes = await createPhoto().jpeg().toBuffer();
  await app.launch();
  await openTool(
    app,
    'convertImage',
    { name: 'first.jpg', bytes },
    { name: 'corrupt.jpg', bytes: bytes.subarray(0, 5000) },
    { name: 'third.jpg', bytes },
  );
  await app.press('WEBP', 'radio');
  const outputs = await runTool(app);
  await app.press('Save to Library');

  expect(await Promise.all(outputs.map(describeImage))).toEqual(['webp 800x600', 'webp 800x600']);
  await expect(app.getText('This file is damaged and cannot be read.')).toBeVisible();
});

test('turns transparency white in a JPG', async ({ app }) => {
  await launchTool(app, 'convertImage', createTransparentImage().png());
  expect(await readQuadrantColors((await runTool(app))[0])).toBe('white red white red');
});

test('crops a rotated photo to the quadrant that the handle is dragged into', async ({ app }) => {
  await launchTool(app, 'cropImage', createQuadrantImage(600, 400).withMetadata({ orientation: 6 }).jpeg());
  await dragBy(app, 'cropHandle.topLeft', 110, 160);
  expect(await readQuadrantColors((await runTool(app))[0])).toBe('green green green green');
});

test('rotates clockwise', async ({ app }) => {
  await launchTool(app, 'rotateImage', createQuadrantImage().jpeg());
  expect(await readQuadrantColors((await runTool(app))[0])).toBe('blue red yellow green');
});

test('resizes to 50%', async ({ app }) => {
  await launchTool(app, 'resizeImage', createPhoto().webp());
  await app.press('50%', 'radio');
  expect(await describeImage((await runTool(app))[0])).toBe('webp 400x300');
});

test('compresses to under 50 KB', async ({ app }) => {
  await launchTool(app, 'compressImage', createPhoto().jpeg({ quality: 98 }));
  await app.press('By file size', 'radio');
  await app.press('50 KB', 'radio');
  expect((await runTool(app))[0].length).toBeLessThanOrEqual(50_000);
});

test('fits a signature to 140x60 and pads it to 10 KB', async ({ app }) => {
  await launchTool(app, 'fitImage', createTransparentImage().png());
  await app.press('Signature', 'radio');
  const [output] = await runTool(app);
  expect([await describeImage(output), output.length]).toEqual(['jpeg 140x60', 10_240]);
});
