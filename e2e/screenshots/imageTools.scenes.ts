import sharp from 'sharp';
import type { ToolId } from '@/constants/toolIds';
import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';
import { openTool } from '../support/toolActions';

const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#38BDF8"/><stop offset="0.7" stop-color="#FED7AA"/></linearGradient>
  <rect width="1600" height="1200" fill="url(#sky)"/>
  <circle cx="1000" cy="430" r="150" fill="#FEF9C3"/>
  <path d="M0 860L420 380L800 800L1120 560L1600 940V1200H0Z" fill="#6366F1"/>
  <path d="M0 1000Q400 780 860 980T1600 960V1200H0Z" fill="#047857"/>
</svg>`;

async function launchTool(app: PreviewApp, toolId: ToolId, ...names: string[]) {
  const files = names.map(async (name) => {
    const image = sharp(Buffer.from(LANDSCAPE_SVG));
    const encodedImage = name.endsWith('.png') ? image.png({ palette: true }) : image.jpeg({ quality: 98 });
    return { name, bytes: await encodedImage.toBuffer() };
  });
  await app.launch();
  await openTool(app, toolId, ...(await Promise.all(files)));
}

async function runToResult(app: PreviewApp) {
  await app.press('Run');
  await app.getText('Save to Library').waitFor();
}

defineScenes({
  'image-compress': (app) => launchTool(app, 'compressImage', 'Hills.jpg'),
  async 'image-compress-png-by-size'(app) {
    await launchTool(app, 'compressImage', 'Screenshot.png');
    await app.press('By file size', 'radio');
  },
  async 'image-compress-png-result'(app) {
    await launchTool(app, 'compressImage', 'Screenshot.png');
    await runToResult(app);
  },
  async 'image-resize'(app) {
    await launchTool(app, 'resizeImage', 'Hills.jpg');
    await app.press('75%', 'radio');
  },
  async 'image-resize-batch-error'(app) {
    await launchTool(app, 'resizeImage', 'Hills.jpg', 'पहाड़.jpg');
    await app.fillField('Height', '9000');
    await app.press('Run');
  },
  'image-crop': (app) => launchTool(app, 'cropImage', 'Hills.jpg'),
  'image-convert': (app) => launchTool(app, 'convertImage', 'Hills.jpg'),
  'image-fit': (app) => launchTool(app, 'fitImage', 'Hills.jpg'),
  async 'image-fit-errors'(app) {
    await launchTool(app, 'fitImage', 'Hills.jpg');
    await app.fillField('Width', '5');
    await app.fillField('At least', '80');
    await app.press('Run');
  },
  async 'image-fit-result'(app) {
    await launchTool(app, 'fitImage', 'Hills.jpg');
    await runToResult(app);
  },
});
