import { screen } from '@testing-library/react-native';
import { createPhoto, describeImage } from '@/test/support/imageFixtures';
import { launchApp } from '@/test/support/launchApp';
import { readLibraryBytes } from '@/test/support/readLibraryBytes';
import { openTool } from '@/test/support/toolActions';

it('saves two WEBP files and shows an error for the corrupt one of three images', async () => {
  const bytes = await createPhoto().jpeg().toBuffer();
  const app = await launchApp();
  await openTool(
    app,
    'convertImage',
    { name: 'first.jpg', bytes },
    { name: 'corrupt.jpg', bytes: bytes.subarray(0, 5000) },
    { name: 'third.jpg', bytes },
  );

  await app.press('WEBP', 'radio');
  await app.press('Run');
  expect(await screen.findByText('2 of 3 files done')).toBeOnTheScreen();
  await app.press('Save to Library');

  expect(await screen.findByText('This file is damaged and cannot be read.')).toBeOnTheScreen();
  expect(await Promise.all(readLibraryBytes(app).map(describeImage))).toEqual([
    'webp 800x600',
    'webp 800x600',
  ]);
});
