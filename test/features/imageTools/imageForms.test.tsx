import { act, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ToolId } from '@/constants/toolIds';
import {
  createPhoto,
  createQuadrantImage,
  describeImage,
  readQuadrantColors,
} from '@/test/support/imageFixtures';
import { launchApp, type TestApp } from '@/test/support/launchApp';
import { readLibraryBytes } from '@/test/support/readLibraryBytes';
import { openTool } from '@/test/support/toolActions';

async function openWithImages(toolId: ToolId, ...images: ReturnType<typeof createPhoto>[]) {
  const inputs = images.length > 0 ? images : [createQuadrantImage(600, 400).jpeg()];
  const files = inputs.map(async (image, index) => ({
    name: `image ${index}`,
    bytes: await image.toBuffer(),
  }));
  const app = await launchApp();
  await openTool(app, toolId, ...(await Promise.all(files)));
  return app;
}

async function runTool(app: TestApp): Promise<Uint8Array[]> {
  await app.press('Run');
  await screen.findByRole('button', { name: 'Save to Library' });
  return readLibraryBytes(app);
}

async function dragFar(testId: string, directionX: number, directionY: number) {
  const translation = { translationX: directionX * 5000, translationY: directionY * 5000 };
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId(testId), [{}, {}, translation, translation]),
  );
}

describe('resize', () => {
  it('derives the height while the aspect ratio is locked', async () => {
    const app = await openWithImages('resizeImage');
    await app.fillField('Width', '३००');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('200');
  });

  it('keeps the height when the aspect ratio is unlocked', async () => {
    const app = await openWithImages('resizeImage');
    await app.press('Lock aspect ratio', 'switch');
    await app.fillField('Width', '100');
    expect(await describeImage((await runTool(app))[0])).toBe('jpeg 100x400');
  });

  it('shows the limits beside a width of 10,001', async () => {
    const app = await openWithImages('resizeImage');
    await app.fillField('Width', '10001');
    await app.press('Run');
    expect(await screen.findByText('Enter 16 to 10,000.')).toBeOnTheScreen();
  });

  it('keeps the aspect ratio of each image in a batch', async () => {
    const app = await openWithImages(
      'resizeImage',
      createQuadrantImage(200, 100).png(),
      createQuadrantImage(100, 200).png(),
    );
    await app.fillField('Height', '50');
    expect((await Promise.all((await runTool(app)).map(describeImage))).sort()).toEqual([
      'png 100x50',
      'png 25x50',
    ]);
  });
});

describe('crop', () => {
  it('extends the box to the image corner when its handle is dragged there', async () => {
    await openWithImages('cropImage');
    await screen.findByText('480 × 320 px');
    await dragFar('cropHandle.bottomRight', 1, 1);
    expect(await screen.findByText('540 × 360 px')).toBeOnTheScreen();
  });

  it('crops to the box after it is dragged', async () => {
    const app = await openWithImages('cropImage');
    await app.fillField('Width', '100');
    await app.fillField('Height', '100');
    await dragFar('cropBox', 1, 1);
    expect(await readQuadrantColors((await runTool(app))[0])).toBe('yellow yellow yellow yellow');
  });

  it('selects the largest square for 1:1', async () => {
    const app = await openWithImages('cropImage');
    await app.press('1:1', 'radio');
    expect(await screen.findByText('400 × 400 px')).toBeOnTheScreen();
  });

  it('moves the box with a button', async () => {
    const app = await openWithImages('cropImage');
    await app.press('Move the box left');
    expect(screen.getByLabelText('From left')).toHaveDisplayValue('36');
  });
});

describe('compress', () => {
  it('meets a typed size limit', async () => {
    const app = await openWithImages('compressImage', createPhoto().jpeg({ quality: 98 }));
    await app.press('By file size', 'radio');
    await app.fillField('At most', '30');
    expect((await runTool(app))[0].length).toBeLessThanOrEqual(30_000);
  });

  it('offers JPG for a PNG before it runs', async () => {
    const app = await openWithImages('compressImage', createPhoto().png());
    await app.press('Use JPG');
    expect(await describeImage((await runTool(app))[0])).toBe('jpeg 800x600');
  });
});

describe('fit to size', () => {
  it('writes the dimensions of the Signature preset', async () => {
    const app = await openWithImages('fitImage');
    await app.press('Signature', 'radio');
    expect(await describeImage((await runTool(app))[0])).toBe('jpeg 140x60');
  });

  it('deselects the preset when one of its values is edited', async () => {
    const app = await openWithImages('fitImage');
    await app.fillField('At most', '100');
    expect(screen.getByRole('radio', { name: 'Photo' })).not.toBeChecked();
  });

  it('keeps the part of the image that the box is dragged to', async () => {
    const app = await openWithImages('fitImage', createQuadrantImage(1200, 400).jpeg());
    await screen.findByText('200 × 230 px · 20–50 KB');
    await dragFar('cropBox', -1, 0);
    expect(await readQuadrantColors((await runTool(app))[0])).toBe('red red blue blue');
  });
});
