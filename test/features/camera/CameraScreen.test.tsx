import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createQuadrantImage } from '@/test/support/imageFixtures';
import { launchApp, type TestApp } from '@/test/support/launchApp';

let app: TestApp;

async function queuePhoto(width = 120, height = 80) {
  const bytes = await createQuadrantImage(width, height).jpeg().toBuffer();
  app.services.filePicker.queueSelection({ name: 'photo.jpg', bytes });
}

async function openCamera() {
  await app.press('Choose images');
  await app.press('Camera');
}

beforeEach(async () => {
  app = await launchApp();
  await app.navigate('Tool', { toolId: 'convertImagesToPdf' });
});

it('explains a denied permission and opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  app.services.filePicker.isCameraAllowed = false;
  await openCamera();
  await screen.findByText('The camera is not allowed');
  await app.press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('takes a photo once the permission is granted', async () => {
  app.services.filePicker.isCameraAllowed = false;
  await openCamera();
  await screen.findByText('The camera is not allowed');
  app.services.filePicker.isCameraAllowed = true;
  await queuePhoto();
  await app.press('Take a photo');
  expect(await screen.findByText('120 × 80 px')).toBeOnTheScreen();
});

it('stays on the tool when the first photo is cancelled', async () => {
  await openCamera();
  expect(await screen.findByRole('button', { name: 'Choose images' })).toBeOnTheScreen();
});

it('asks before the tool drops a photo that it has not used', async () => {
  await queuePhoto();
  await openCamera();
  await app.press('Use this photo');
  await screen.findByRole('button', { name: 'Run' });
  await app.press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('with two pages', () => {
  beforeEach(async () => {
    await queuePhoto();
    await queuePhoto(200, 100);
    await openCamera();
    await app.press('Add page');
    await screen.findByText('Page 2 of 2');
  });

  it('makes a PDF of both, although the camera backgrounded the app', async () => {
    await app.setLifecycleState('background');
    await app.setLifecycleState('foreground');
    await app.press('Use 2 photos');
    await app.press('Run');
    expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
  });

  it('hands over a rotated page', async () => {
    await app.press('Rotate');
    await app.press('Use 2 photos');
    expect(await screen.findByText(/^100 × 200 · /)).toBeOnTheScreen();
  });

  it('replaces the selected page with a retake', async () => {
    await queuePhoto(64, 48);
    await app.press('Page 1', 'radio');
    await app.press('Retake');
    await screen.findByText('64 × 48 px');
    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('removes a page after asking', async () => {
    await app.press('Remove');
    await app.press('Remove photo');
    expect(await screen.findByText('120 × 80 px')).toBeOnTheScreen();
  });

  it('keeps the pages when the user declines to discard them', async () => {
    await app.press('Back');
    await app.press('Keep editing');
    expect(await screen.findByRole('button', { name: 'Use 2 photos' })).toBeOnTheScreen();
  });

  it('deletes the pages when they are discarded', async () => {
    await app.press('Back');
    await app.press('Discard');
    await waitFor(() => expect(app.services.fileStore.listNames('cache/temporary')).toEqual([]));
  });
});
