import type { PreviewControls } from '@/dev/createPreviewControls';
import { createPagePhoto, pressAndPick } from '../support/applicationSteps';
import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';
import { setLowFreeSpace } from '../support/toolActions';

declare const preview: PreviewControls;

async function openSourceSheet(app: PreviewApp) {
  await app.launch();
  await app.navigate('Tool', { toolId: 'convertImagesToPdf' });
  await app.press('Choose images');
}

async function captureFirstPage(app: PreviewApp) {
  await openSourceSheet(app);
  await pressAndPick(app, 'Camera', await createPagePhoto());
  await app.press('Make the box smaller');
}

defineScenes({
  'camera-one-page': captureFirstPage,
  async 'camera-pages'(app) {
    await captureFirstPage(app);
    await pressAndPick(app, 'Add page', await createPagePhoto('page.jpg', '#047857'));
    await app.getText('Page 2 of 2').waitFor();
    await pressAndPick(app, 'Add page', await createPagePhoto('page.jpg', '#BE185D'));
    await app.getText('Page 3 of 3').waitFor();
    await app.press('Make the box smaller');
  },
  async 'camera-remove'(app) {
    await captureFirstPage(app);
    await app.press('Remove');
  },
  async 'camera-empty'(app) {
    await captureFirstPage(app);
    await app.press('Remove');
    await app.press('Remove photo');
  },
  async 'camera-full-phone'(app) {
    await captureFirstPage(app);
    await setLowFreeSpace(app);
    await app.press('Rotate');
    await app.getText(/^This phone is full/).waitFor();
  },
  async 'camera-denied'(app) {
    await openSourceSheet(app);
    await app.page.evaluate(() => {
      preview.services.filePicker.capturePhoto = async () => 'permissionDenied';
    });
    await app.press('Camera');
    await app.getText('The camera is not allowed').waitFor();
  },
});
