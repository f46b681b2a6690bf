import type { ToolId } from '@/constants/toolIds';
import type { PreviewControls } from '@/dev/createPreviewControls';
import { buildPdf } from '@/test/support/pdf/buildPdf';
import {
  createCorruptPdfInput,
  createPdfInput,
  createPhotoInput,
  createProtectedPdfInput,
  createScanInput,
  type NamedBytes,
} from '@/test/support/toolInputs';
import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';
import { openTool, setLowFreeSpace } from '../support/toolActions';

declare const preview: PreviewControls;

const SIGNED_FORM = '/AcroForm<</Fields[<</FT/Sig/V<</ByteRange[0 1 2 3]>>>>]>>';

const createForm = () => createPdfInput('Application form.pdf', 12);
const createMarksheet = () => createPdfInput('कक्षा 12 का अंकपत्र और प्रमाणपत्र 2026.pdf', 3);
const createStatement = () => createProtectedPdfInput('Bank statement.pdf', 'secret');

async function launchTool(app: PreviewApp, toolId: ToolId, ...files: (NamedBytes | Promise<NamedBytes>)[]) {
  await app.launch();
  await openTool(app, toolId, ...(await Promise.all(files)));
}

async function runToResult(app: PreviewApp) {
  await app.press('Run');
  await app.getText('Save to Library').waitFor();
}

async function failForSpace(app: PreviewApp) {
  await launchTool(app, 'compressPdf', createForm());
  await setLowFreeSpace(app);
  await app.press('Run');
  await app.getText('Retry').waitFor();
}

async function pickManyImages(app: PreviewApp) {
  const { bytes } = await createPhotoInput('');
  const photos = Array.from({ length: 29 }, (_, index) => ({ name: `Page ${index + 1}.jpg`, bytes }));
  await launchTool(app, 'convertImagesToPdf', ...photos, { name: 'Page 30.jpg', bytes: bytes.slice(0, 40) });
}

async function searchHub(app: PreviewApp, query: string) {
  await app.launch();
  await app.openTab('Tools');
  await app.fillField('Search tools', query);
}

defineScenes({
  'tools-hub': (app) => searchHub(app, ''),
  'tools-hub-search': (app) => searchHub(app, 'size'),
  'tools-hub-no-match': (app) => searchHub(app, 'spreadsheet'),
  async 'tools-hub-unfinished'(app) {
    await failForSpace(app);
    await app.press('Back');
    await app.openTab('Tools');
  },
  async 'tool-empty'(app) {
    await app.launch();
    await app.navigate('Tool', { toolId: 'mergePdf' });
  },
  async 'tool-source-sheet'(app) {
    await app.launch();
    await app.navigate('Tool', { toolId: 'convertImagesToPdf' });
    await app.press('Choose images');
  },
  'tool-password-prompt': (app) => launchTool(app, 'rotatePdf', createStatement()),
  'tool-merge': (app) =>
    launchTool(app, 'mergePdf', createForm(), createMarksheet(), createCorruptPdfInput('Admit card.pdf')),
  async 'tool-split'(app) {
    await launchTool(app, 'splitPdf', createForm());
    await app.fillField('Page ranges', '1-2, 4');
  },
  async 'tool-delete-pages'(app) {
    await launchTool(app, 'deletePages', createForm());
    await app.press('Even pages');
  },
  async 'tool-extract-error'(app) {
    await launchTool(app, 'extractPages', createMarksheet());
    await app.fillField('Pages to keep', '2-9');
  },
  'tool-rotate': (app) => launchTool(app, 'rotatePdf', createForm()),
  async 'tool-fit-pdf'(app) {
    await launchTool(app, 'compressPdf', createForm());
    await app.press('By file size', 'radio');
    await app.press('200 KB', 'radio');
  },
  async 'tool-watermark'(app) {
    await launchTool(app, 'addWatermark', createForm());
    await app.fillField('Text', 'गोपनीय');
  },
  'tool-page-numbers': (app) => launchTool(app, 'addPageNumbers', createForm()),
  'tool-metadata': (app) => launchTool(app, 'editMetadata', createForm()),
  async 'tool-protect'(app) {
    await launchTool(app, 'protectPdf', createForm());
    await app.fillField('New password', 'secret');
    await app.press('Run');
  },
  async 'tool-unlock-incorrect'(app) {
    await launchTool(app, 'unlockPdf', createStatement());
    await app.fillField('Password', 'guess');
    await app.press('Run');
    await app.getText('Retry').waitFor();
  },
  'tool-pdf-to-images': (app) => launchTool(app, 'convertPdfToImages', createForm()),
  'tool-images-to-pdf': (app) =>
    launchTool(app, 'convertImagesToPdf', createPhotoInput('Front.jpg'), createPhotoInput('Back.jpg')),
  'tool-many-images': pickManyImages,
  async 'tool-many-images-sheet'(app) {
    await pickManyImages(app);
    await app.press('See all 30 files');
  },
  'tool-signed': (app) =>
    launchTool(app, 'rotatePdf', { name: 'Offer letter.pdf', bytes: buildPdf({ catalog: SIGNED_FORM }) }),
  async 'tool-running'(app) {
    await launchTool(app, 'compressPdf', createForm(), createMarksheet(), createPdfInput('Notes.pdf'));
    await app.page.evaluate(() => {
      // The first item moves its output twice; the job is then held in the second item.
      const { fileStore } = preview.services;
      const { moveFile } = fileStore;
      let moveCount = 0;
      fileStore.moveFile = (sourcePath, destinationPath) =>
        destinationPath.endsWith('.pdf') && ++moveCount > 2
          ? new Promise(() => {})
          : moveFile(sourcePath, destinationPath);
    });
    await app.press('Run');
    await app.getText('Working on file 2 of 3').waitFor();
  },
  'tool-not-enough-space': failForSpace,
  async 'tool-result'(app) {
    await launchTool(app, 'compressPdf', createScanInput('Marksheets.pdf'));
    await runToResult(app);
  },
  async 'tool-result-partial'(app) {
    await launchTool(
      app,
      'convertPdfToImages',
      createMarksheet(),
      createPdfInput('Notes.pdf', 2),
      createCorruptPdfInput('Admit card.pdf'),
    );
    await runToResult(app);
  },
  async 'tool-result-another-tool'(app) {
    await launchTool(app, 'rotatePdf', createForm());
    await runToResult(app);
    await app.press('Use in another tool');
  },
});
